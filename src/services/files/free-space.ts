import type { FileStorage } from './file-storage';

/** Left free for the database, artwork and the system. */
const RESERVED_BYTE_COUNT = 50_000_000;

export async function hasFreeSpace(fileStorage: FileStorage, byteCount: number): Promise<boolean> {
  return (await fileStorage.getFreeByteCount()) >= byteCount + RESERVED_BYTE_COUNT;
}
