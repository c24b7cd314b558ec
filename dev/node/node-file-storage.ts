import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileStorage, RandomAccessFile } from '@/services/files/file-storage';

const HASH_BLOCK_BYTE_COUNT = 1_048_576;

function openNodeFile(absolutePath: string): RandomAccessFile {
  const descriptor = fs.openSync(absolutePath, 'r');
  const byteCount = fs.fstatSync(descriptor).size;
  return {
    byteCount,
    async readBytes(position, length) {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, byteCount - position)));
      return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, bytes.length, position));
    },
    close: async () => fs.closeSync(descriptor),
  };
}

async function hashFile(absolutePath: string): Promise<string> {
  const file = openNodeFile(absolutePath);
  const hash = createHash('md5');
  for (let position = 0; position < file.byteCount; position += HASH_BLOCK_BYTE_COUNT) {
    hash.update(await file.readBytes(position, HASH_BLOCK_BYTE_COUNT));
  }
  await file.close();
  return hash.digest('hex');
}

/** Uses synchronous calls, as expo-file-system does on a phone. */
export function createNodeFileStorage(rootDirectory: string): FileStorage {
  function getAbsolutePath(path: string): string {
    return join(rootDirectory, path);
  }

  function prepareDestination(path: string): string {
    fs.mkdirSync(dirname(getAbsolutePath(path)), { recursive: true });
    return getAbsolutePath(path);
  }

  return {
    getUri: (path) => pathToFileURL(getAbsolutePath(path)).href,
    hasFile: async (path) => fs.existsSync(getAbsolutePath(path)),
    async listFiles(directory) {
      if (!fs.existsSync(getAbsolutePath(directory))) return [];
      const entries = fs.readdirSync(getAbsolutePath(directory), { withFileTypes: true });
      return entries
        .filter((entry) => entry.isFile())
        .map(({ name }) => {
          const path = `${directory}/${name}`;
          const { size, mtimeMs } = fs.statSync(getAbsolutePath(path));
          return { path, byteCount: size, modifiedAt: mtimeMs };
        });
    },
    openFile: async (path) => openNodeFile(getAbsolutePath(path)),
    copyFile: async (sourceUri, path) =>
      fs.copyFileSync(fileURLToPath(sourceUri), prepareDestination(path)),
    writeFile: async (path, bytes) => fs.writeFileSync(prepareDestination(path), bytes),
    moveFile: async (sourcePath, path) =>
      fs.renameSync(getAbsolutePath(sourcePath), prepareDestination(path)),
    deleteFile: async (path) => fs.rmSync(getAbsolutePath(path), { force: true }),
    hashFile: (path) => hashFile(getAbsolutePath(path)),
    hashBytes: async (bytes) => createHash('md5').update(bytes).digest('hex'),
    async getFreeByteCount() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
  };
}
