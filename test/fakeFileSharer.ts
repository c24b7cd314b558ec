import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import type { SharedFile } from '@/services/sharing/file-sharer';

/** Reads each shared file, as the receiving app would. */
export function createFakeFileSharer() {
  const sharedFiles: (SharedFile & { text: string })[] = [];
  return {
    sharedFiles,
    async shareFile(file: SharedFile) {
      sharedFiles.push({ ...file, text: readFileSync(fileURLToPath(file.uri), 'utf8') });
    },
  };
}
