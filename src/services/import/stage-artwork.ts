import { fileTypeFromBuffer } from 'file-type';

import type { FileStorage } from '@/services/files/file-storage';
import { createStagingPath, type StagedFile } from '@/services/library/library-storage';

const ARTWORK_DIRECTORY = 'artwork';
const IMAGE_EXTENSIONS = ['jpg', 'png', 'webp', 'gif', 'bmp'];

export const MAX_COVER_BYTE_COUNT = 20_000_000;

/** Equal images get one path. Returns null if `bytes` is not an image that a phone can display. */
export async function stageArtwork(
  fileStorage: FileStorage,
  bytes: Uint8Array,
): Promise<StagedFile | null> {
  const extension = (await fileTypeFromBuffer(bytes))?.ext;
  if (!extension || !IMAGE_EXTENSIONS.includes(extension)) return null;
  const path = `${ARTWORK_DIRECTORY}/${await fileStorage.hashBytes(bytes)}.${extension}`;
  const stagingPath = createStagingPath();
  try {
    await fileStorage.writeFile(stagingPath, bytes);
  } catch (error) {
    await fileStorage.deleteFile(stagingPath);
    throw error;
  }
  return { stagingPath, path };
}
