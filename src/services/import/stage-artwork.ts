import { fileTypeFromBuffer } from 'file-type';

import { ARTWORK_EXTENSIONS, getArtworkPath } from '@/domain/artwork';
import type { FileStorage } from '@/services/files/file-storage';
import { createStagingPath, type StagedFile } from '@/services/library/library-storage';

export const MAX_COVER_BYTE_COUNT = 20_000_000;

/** Returns null if `bytes` is not an image that a phone can display. */
export async function stageArtwork(
  fileStorage: FileStorage,
  bytes: Uint8Array,
): Promise<StagedFile | null> {
  const fileType = await fileTypeFromBuffer(bytes);
  const extension = ARTWORK_EXTENSIONS.find((candidate) => candidate === fileType?.ext);
  if (!extension) return null;
  const path = getArtworkPath({ contentHash: await fileStorage.hashBytes(bytes), extension });
  const stagingPath = createStagingPath();
  try {
    await fileStorage.writeFile(stagingPath, bytes);
  } catch (error) {
    await fileStorage.deleteFile(stagingPath);
    throw error;
  }
  return { stagingPath, path };
}
