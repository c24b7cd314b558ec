import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { ExternalFile } from '@/services/files/file-picker';
import { createPickedFile } from '@dev/node/list-picked-files';

import { createTemporaryDirectory } from './temporary-directory';

/** Writes `content` outside the app's storage, and describes the file as a picker would. */
export function createExternalFile(name: string, content: string | Uint8Array): ExternalFile {
  const path = join(createTemporaryDirectory(), name);
  writeFileSync(path, content);
  return createPickedFile(path, '');
}
