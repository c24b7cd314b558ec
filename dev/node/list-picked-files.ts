import { readdirSync, statSync } from 'node:fs';
import { basename, join, posix } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { PickedFile } from '@/domain/import/import-plan';

export function createPickedFile(path: string, folder: string): PickedFile {
  return {
    uri: pathToFileURL(path).href,
    name: basename(path),
    folder,
    byteCount: statSync(path).size,
  };
}

/** Lists `directory` as the directory picker would. `folder` is the name that it is imported as. */
export function listPickedFiles(directory: string, folder = basename(directory)): PickedFile[] {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const path = join(directory, entry.name);
    if (entry.isDirectory()) return listPickedFiles(path, posix.join(folder, entry.name));
    const isFile = statSync(path, { throwIfNoEntry: false })?.isFile();
    return isFile ? createPickedFile(path, folder) : [];
  });
}
