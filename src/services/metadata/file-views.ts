import type { RandomAccessFile } from '@/services/files/file-storage';

const BLOCK_BYTE_COUNT = 65_536;

/** Returns a view of `file` that serves small reads from one block, to save native calls. */
export function createBufferedFile(file: RandomAccessFile): RandomAccessFile {
  let blockPosition = 0;
  let block: Uint8Array = new Uint8Array(0);
  return {
    ...file,
    async readBytes(position, length) {
      const endPosition = Math.min(position + length, file.byteCount);
      if (position < blockPosition || endPosition > blockPosition + block.length) {
        block = await file.readBytes(position, Math.max(length, BLOCK_BYTE_COUNT));
        blockPosition = position;
      }
      return block.subarray(position - blockPosition, position - blockPosition + length);
    },
  };
}

/** Returns a view of `file` that begins at `offset`. */
export function sliceFile(file: RandomAccessFile, offset: number): RandomAccessFile {
  return {
    ...file,
    byteCount: file.byteCount - offset,
    readBytes: (position, length) => file.readBytes(offset + position, length),
  };
}

/** Returns a view of `file` that ends at `byteCount`. */
export function truncateFile(file: RandomAccessFile, byteCount: number): RandomAccessFile {
  return {
    ...file,
    byteCount,
    readBytes: (position, length) =>
      file.readBytes(position, Math.max(0, Math.min(length, byteCount - position))),
  };
}

export function createMemoryFile(bytes: Uint8Array): RandomAccessFile {
  return {
    byteCount: bytes.length,
    readBytes: async (position, length) => bytes.subarray(position, position + length),
    close: async () => {},
  };
}

export async function readView(
  file: RandomAccessFile,
  position: number,
  length: number,
): Promise<DataView> {
  const bytes = await file.readBytes(position, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
