import { randomBytes } from 'node:crypto';

import { NO_REPLAY_GAIN } from '@/domain/track';
import type { CloudFileMetadata } from '@functions/api-types';
import { describeContent, putBytes } from '@test/support/object-content';

import { callFunctionOrThrow } from './emulators';
import type { TestUser } from './users';

export { describeContent, putBytes };

interface UploadOptions {
  audio?: Buffer;
  artwork?: Buffer;
  metadata?: Partial<CloudFileMetadata>;
}

/** Each call describes different content, unless `overrides` has a contentHash. */
export function createMetadata(overrides: Partial<CloudFileMetadata> = {}): CloudFileMetadata {
  return {
    ...describeContent(randomBytes(1000)),
    fileName: '01 Penumbra.flac',
    tags: {
      title: 'Penumbra',
      artist: 'Ines Varrow',
      album: 'Umbra Hours',
      albumArtist: '',
      isCompilation: false,
      genre: 'Ambient',
      year: 2024,
      trackNumber: 1,
      discNumber: null,
    },
    properties: {
      format: 'flac',
      durationMs: 20_000,
      sampleRate: 44_100,
      sampleCount: 882_000,
      bitDepth: 16,
      bitrateKbps: 700,
    },
    replayGain: NO_REPLAY_GAIN,
    segments: [],
    artwork: null,
    ...overrides,
  };
}

/** Calls createUpload, by default for 1,000 random bytes without artwork. */
export async function reserveUpload(user: TestUser, options: UploadOptions = {}) {
  const { audio = randomBytes(1000), artwork } = options;
  const metadata = createMetadata({
    ...describeContent(audio),
    artwork: artwork ? { ...describeContent(artwork), extension: 'jpg' } : null,
    ...options.metadata,
  });
  const reservation = await callFunctionOrThrow(user, 'createUpload', metadata);
  return { ...reservation, audio, artwork, metadata };
}

/** Reserves an upload and sends its bytes, without completing it. */
export async function transferFile(user: TestUser, options: UploadOptions = {}) {
  const upload = await reserveUpload(user, options);
  if (upload.artwork) await putBytes(upload.artworkTarget, upload.artwork);
  await putBytes(upload.audioTarget, upload.audio);
  return upload;
}

export async function uploadFile(user: TestUser, options: UploadOptions = {}) {
  const upload = await transferFile(user, options);
  await callFunctionOrThrow(user, 'completeUpload', { key: upload.key });
  return upload;
}

export async function getUsage(user: TestUser) {
  return (await callFunctionOrThrow(user, 'listCloud')).usage;
}
