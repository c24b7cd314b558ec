import { createStagingPath } from '@/services/library/library-storage';

import type { ExternalFile } from './file-picker';
import { type FileStorage, readStoredFile } from './file-storage';

/** Reads a small external file whole. It is copied first, because a provider may only stream it. */
export async function readPickedFile(
  fileStorage: FileStorage,
  file: ExternalFile,
): Promise<Uint8Array> {
  const stagingPath = createStagingPath();
  try {
    await fileStorage.copyFile(file.uri, stagingPath);
    return await readStoredFile(fileStorage, stagingPath, (copy) =>
      copy.readBytes(0, copy.byteCount),
    );
  } finally {
    await fileStorage.deleteFile(stagingPath);
  }
}
