import { MINUTE_MS } from '@/domain/clock/durations';
import type { FileKeyRequest, GetDownloadUrlResponse } from '@functions/api-types';
import type { Caller } from '@functions/http/authenticate-caller';
import type { ServerContext } from '@functions/server-context';

import {
  createNotFoundError,
  getArtworkObjectKey,
  getAudioObjectKey,
  getFileCollection,
} from './file-records';

const URL_LIFETIME_MS = 15 * MINUTE_MS;

export async function handleGetDownloadUrl(
  { firestore, objectStorage, getTime }: ServerContext,
  caller: Caller,
  { key }: FileKeyRequest,
): Promise<GetDownloadUrlResponse> {
  const record = (await getFileCollection(firestore, caller.userId).doc(key).get()).data();
  if (record?.state !== 'stored') throw createNotFoundError(key);

  const { upload } = record;
  const expiresAt = getTime() + URL_LIFETIME_MS;
  const [url, artworkUrl] = await Promise.all([
    objectStorage.createDownloadUrl(getAudioObjectKey(upload), URL_LIFETIME_MS),
    upload.metadata.artwork &&
      objectStorage.createDownloadUrl(getArtworkObjectKey(upload), URL_LIFETIME_MS),
  ]);
  return { url, artworkUrl, expiresAt };
}
