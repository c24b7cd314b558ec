// The contract between the app and the functions. Times are milliseconds since the Unix epoch.
import type { Artwork } from '@/domain/artwork';
import type { Station } from '@/domain/station';
import type { AudioFormat, AudioProperties, ReplayGain, TrackTags } from '@/domain/track';

/** Each function takes a POST with a JSON body and `Authorization: Bearer <ID token>`. */
export interface ApiFunctions {
  verifyPurchase: { request: Receipt; response: PremiumClaims };
  createUpload: { request: CloudFileMetadata; response: CreateUploadResponse };
  completeUpload: { request: FileKeyRequest; response: CompleteUploadResponse };
  listCloud: { request: ListCloudRequest; response: ListCloudResponse };
  getDownloadUrl: { request: FileKeyRequest; response: GetDownloadUrlResponse };
  /** Also cancels an upload that is not complete. */
  deleteCloudFile: { request: DeleteCloudFileRequest; response: DeleteCloudFileResponse };
  /** Deletes the user with their files and favourites. Needs a sign-in within five minutes. */
  deleteAccount: { request: EmptyObject; response: EmptyObject };
}

export type ApiFunctionName = keyof ApiFunctions;
export type ApiRequest<Name extends ApiFunctionName> = ApiFunctions[Name]['request'];
export type ApiResponse<Name extends ApiFunctionName> = ApiFunctions[Name]['response'];

export type EmptyObject = Record<string, never>;

/** Literal types, so that the compiler checks the app's copy of a limit. */
export interface ApiLimits {
  maxFileByteCount: 500_000_000;
  maxArtworkByteCount: 5_000_000;
  quotaByteCount: 20_000_000_000;
  maxFileCount: 50_000;
  /** Of each text tag and of `fileName`. */
  maxTextLength: 1000;
  maxSegmentCount: 99;
  /** Of each text tag of a segment. */
  maxSegmentTextLength: 200;
  maxPageSize: 1000;
}

export type QuotaReason = 'premiumRequired' | 'fileTooLarge' | 'storageFull' | 'tooManyFiles';

/** `untrusted`: the format, signature or certificate chain is invalid. */
export type ReceiptRefusalReason =
  'untrusted' | 'wrongApp' | 'wrongProduct' | 'wrongEnvironment' | 'pending' | 'revoked';

export type ApiErrorDetails =
  /** 400. `parameter` is a dotted path, such as `tags.title`. */
  | { error: 'invalidParameter'; parameter: string }
  /** 401. The ID token is missing, invalid, expired or revoked. */
  | { error: 'unauthenticated' }
  /** 403 */
  | { error: 'quota'; reason: QuotaReason }
  /** 403 */
  | { error: 'invalidReceipt'; reason: ReceiptRefusalReason }
  /** 403 */
  | { error: 'recentSignInRequired' }
  /** 404. The key is unknown, deleted, expired or another user's. */
  | { error: 'notFound' }
  /** 405 */
  | { error: 'methodNotAllowed' }
  /** 409. The purchase belongs to another account. */
  | { error: 'purchaseInUse' }
  /** 409. An object is missing or has the wrong size. The reservation is kept. */
  | { error: 'uploadIncomplete' }
  /** 500. Every call is safe to repeat. */
  | { error: 'internal' };

export type ApiErrorCode = ApiErrorDetails['error'];

/** The body of an error response. `message` is for developers, not for users. */
export type ApiErrorBody = ApiErrorDetails & { message: string };

export interface AppStoreReceipt {
  source: 'appStore';
  /** StoreKit 2's `jwsRepresentation`. */
  signedTransaction: string;
}

export interface PlayStoreReceipt {
  source: 'playStore';
  /** Play Billing's `Purchase.getOriginalJson()`. */
  purchaseJson: string;
  /** Play Billing's `Purchase.getSignature()`, in base64. */
  signature: string;
}

export type Receipt = AppStoreReceipt | PlayStoreReceipt;
export type PurchaseSource = Receipt['source'];

/** The custom claims of a premium user. An ID token has them only after a forced refresh. */
export interface PremiumClaims {
  premium: true;
  premiumSource: PurchaseSource;
}

export interface FileContent {
  byteCount: number;
  /** MD5 in lowercase hexadecimal. */
  contentHash: string;
}

export type CloudArtwork = Artwork & FileContent;

/** One track of a disc image. */
export interface CloudSegment {
  startSample: number;
  sampleCount: number;
  tags: TrackTags;
  replayGain: ReplayGain;
}

export interface CloudFileMetadata extends FileContent {
  /** For display only: it is not safe as a path. */
  fileName: string;
  tags: TrackTags;
  properties: AudioProperties & { format: AudioFormat };
  replayGain: ReplayGain;
  /** Empty unless the file is a disc image. */
  segments: CloudSegment[];
  /** Counts towards the quota. */
  artwork: CloudArtwork | null;
}

export interface CloudFile extends CloudFileMetadata {
  /** Letters and digits, unique across accounts. */
  key: string;
  uploadedAt: number;
}

export interface CloudUsage {
  fileCount: number;
  /** Stored files with their artwork. */
  usedByteCount: number;
  /** Incomplete uploads, and deleted files whose upload URL has not expired. */
  reservedByteCount: number;
  /** The limit on used plus reserved bytes; 0 without premium. */
  quotaByteCount: number;
}

/** PUT the bytes to `url` with `headers` and a Content-Length. Other bytes are refused. */
export interface UploadTarget {
  url: string;
  headers: Record<string, string>;
}

export interface UploadReservation {
  status: 'reserved';
  key: string;
  audioTarget: UploadTarget;
  artworkTarget: UploadTarget | null;
  /** Each PUT must start before this time, so send the artwork first. */
  expiresAt: number;
}

/** A repeated request renews its reservation, or returns the stored file with that content. */
export type CreateUploadResponse = UploadReservation | { status: 'stored'; file: CloudFile };

export interface FileKeyRequest {
  key: string;
}

export interface CompleteUploadResponse {
  file: CloudFile;
  usage: CloudUsage;
}

export interface ListCloudRequest {
  /** The previous page's `nextCursor`. */
  cursor?: string;
  /** Defaults to `maxPageSize`. */
  pageSize?: number;
}

export interface ListCloudResponse {
  /** Newest first. */
  files: CloudFile[];
  nextCursor: string | null;
  usage: CloudUsage;
}

/** The URLs need no header, and support Range requests. */
export interface GetDownloadUrlResponse {
  url: string;
  artworkUrl: string | null;
  expiresAt: number;
}

export interface DeleteCloudFileRequest extends FileKeyRequest {
  /** Keeps a stored file. Two phones that upload the same content share one key. */
  onlyIfIncomplete?: boolean;
}

export interface DeleteCloudFileResponse {
  usage: CloudUsage;
}

/**
 * The Firestore document `users/{userId}/favouriteStations/{stationId}`, which the app writes.
 * A removal sets `favourite` to false, so that it can be ordered against other phones' changes.
 */
export interface FavouriteStationDocument extends Omit<Station, 'stationId' | 'lastPlayedAt'> {
  /** When the user made the change. The rules refuse a value below the stored one. */
  updatedAt: number;
}
