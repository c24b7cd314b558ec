import { CloudError } from '@/domain/cloud/cloud-error';
import { CLOUD_LIMITS, type FileTrack } from '@/domain/cloud/cloud-file';
import { createCloudMetadata } from '@/domain/cloud/cloud-metadata';
import type { AppServices } from '@/services/app-services';
import { type FileStorage, readStoredFile } from '@/services/files/file-storage';
import type { CloudArtwork } from '@functions/api-types';

import { selectFileTracks } from './cloud-repository';
import { artworkSchema } from './cloud-schemas';
import type { UploadFile } from './media-store';

/** Returns null for a cover that cannot be uploaded, which is no reason to refuse the music. */
async function describeArtwork(
  fileStorage: FileStorage,
  path: string | null,
): Promise<CloudArtwork | null> {
  if (path === null || !(await fileStorage.hasFile(path))) return null;
  const byteCount = await readStoredFile(fileStorage, path, async (file) => file.byteCount);
  if (byteCount > CLOUD_LIMITS.maxArtworkByteCount) return null;
  const contentHash = await fileStorage.hashFile(path);
  const extension = path.split('.').at(-1);
  return artworkSchema.safeParse({ byteCount, contentHash, extension }).data ?? null;
}

export async function prepareUpload(
  { database, fileStorage }: Pick<AppServices, 'database' | 'fileStorage'>,
  track: FileTrack,
): Promise<UploadFile> {
  if (track.byteCount > CLOUD_LIMITS.maxFileByteCount) {
    throw new CloudError('fileTooLarge', `track.byteCount ${track.byteCount} exceeds the limit`);
  }
  if (!(await fileStorage.hasFile(track.uri))) {
    throw new CloudError('missingFile', `No stored file at track.uri "${track.uri}"`);
  }
  const artwork = await describeArtwork(fileStorage, track.artworkPath);
  return {
    path: track.uri,
    artworkPath: artwork && track.artworkPath,
    metadata: createCloudMetadata(track, await selectFileTracks(database, track), artwork),
  };
}
