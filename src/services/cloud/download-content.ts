import { getArtworkPath } from '@/domain/artwork';
import { CloudError } from '@/domain/cloud/cloud-error';
import { type FileTrack, getDownloadPath, isStreamOnly } from '@/domain/cloud/cloud-file';
import type { AppServices } from '@/services/app-services';
import { type FileStorage, readStoredFile } from '@/services/files/file-storage';
import { hasFreeSpace } from '@/services/files/free-space';
import { createStagingPath, type LibraryStorage } from '@/services/library/library-storage';
import { selectLocalTracksByHash } from '@/services/library/track-repository';
import type { FileContent } from '@functions/api-types';

import { assignArtwork, markDownloaded, type MissingArtwork } from './cloud-repository';
import type { TransferOptions } from './file-transfer';
import type { DownloadOptions } from './media-store';

type DownloadServices = Pick<AppServices, 'database' | 'fileStorage' | 'mediaStore'> & {
  libraryStorage: LibraryStorage;
};

async function hasContent(
  fileStorage: FileStorage,
  path: string,
  expected: FileContent,
): Promise<boolean> {
  const byteCount = await readStoredFile(fileStorage, path, async (file) => file.byteCount);
  return (
    byteCount === expected.byteCount && (await fileStorage.hashFile(path)) === expected.contentHash
  );
}

/** Returns the staging path of a file whose size and hash are as expected. A failure leaves none. */
async function stageDownload(
  { fileStorage, mediaStore }: DownloadServices,
  key: string,
  expected: FileContent,
  options: Omit<DownloadOptions, 'path'>,
): Promise<string> {
  if (!(await hasFreeSpace(fileStorage, expected.byteCount))) {
    throw new CloudError('noSpace', `No free space for byteCount ${expected.byteCount}`);
  }
  const path = createStagingPath();
  try {
    await mediaStore.download(key, { ...options, path });
    if (await hasContent(fileStorage, path, expected)) return path;
    throw new CloudError(
      'damaged',
      `key "${key}" does not have contentHash ${expected.contentHash}`,
    );
  } catch (error) {
    await fileStorage.deleteFile(path);
    throw error;
  }
}

/** Does nothing if the phone already has the file. */
export async function downloadTrack(
  services: DownloadServices,
  track: FileTrack,
  options: TransferOptions,
): Promise<void> {
  if (!isStreamOnly(track) || track.cloudKey === null) return;
  // A track that was deleted from an imported disc image shares the image with the remaining ones.
  const [localTrack] = await selectLocalTracksByHash(services.database, track.contentHash);
  const path = localTrack?.uri ?? getDownloadPath(track);
  const stagedFiles = [];
  if (!(await services.fileStorage.hasFile(path))) {
    const stagingPath = await stageDownload(services, track.cloudKey, track, {
      ...options,
      content: 'audio',
    });
    stagedFiles.push({ stagingPath, path });
  }
  await services.libraryStorage.commitChange(stagedFiles, (transaction) =>
    markDownloaded(transaction, track.id, path),
  );
}

/** A cover that the phone already has is shared, not downloaded. */
export async function downloadArtwork(
  services: DownloadServices,
  { key, artwork }: MissingArtwork,
  signal: AbortSignal,
): Promise<void> {
  const path = getArtworkPath(artwork);
  const stagedFiles = [];
  if (!(await services.fileStorage.hasFile(path))) {
    const stagingPath = await stageDownload(services, key, artwork, { signal, content: 'artwork' });
    stagedFiles.push({ stagingPath, path });
  }
  await services.libraryStorage.commitChange(stagedFiles, (transaction) =>
    assignArtwork(transaction, path),
  );
}
