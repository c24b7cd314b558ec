// iOS does not say whether a computer is still writing a file to the app's shared directory, so a
// copy counts as finished only when the file has not changed for some time.
import maxBy from 'lodash/maxBy';

import type { PickedFile } from '@/domain/import/import-plan';
import type { Logger } from '@/services/logging/logger';
import { asyncFilesModule } from '@modules/device-audio/async-files';

import { type ListedFile, listFilesRecursively } from './directory-listing';
import type { FileSelection } from './file-picker';

const IDLE_BEFORE_IMPORT_MS = 10_000;
/** Longer, so that a transfer that has stalled keeps its file and is imported again when complete. */
const IDLE_BEFORE_DELETION_MS = 300_000;

function getVersionKey({ uri, byteCount, changedAt }: ListedFile): string {
  return `${changedAt}:${byteCount}:${uri}`;
}

/** Lists `directoryUri` as soon as none of its files has changed for `idleMs`. */
async function listWhenIdle(directoryUri: string, idleMs: number): Promise<ListedFile[]> {
  const files = await listFilesRecursively(directoryUri, '');
  // A time in the future, after the clock was set back, is not a write in progress.
  const recentFiles = files.filter(({ changedAt }) => Math.abs(Date.now() - changedAt) < idleMs);
  const latestFile = maxBy(recentFiles, 'changedAt');
  if (!latestFile) return files;
  await new Promise((resolve) => setTimeout(resolve, latestFile.changedAt + idleMs - Date.now()));
  return listWhenIdle(directoryUri, idleMs);
}

async function deleteUnchangedFiles(directoryUri: string, files: ListedFile[]): Promise<void> {
  const versionKeys = new Set(files.map(getVersionKey));
  for (const file of await listWhenIdle(directoryUri, IDLE_BEFORE_DELETION_MS)) {
    if (versionKeys.has(getVersionKey(file))) await asyncFilesModule.deleteFile(file.uri);
  }
}

/** Resolves when no copy is in progress. Imported files are deleted later, unless they change. */
export async function selectSharedFiles(
  directoryUri: string,
  logger: Logger,
): Promise<FileSelection> {
  const files = await listWhenIdle(directoryUri, IDLE_BEFORE_IMPORT_MS);

  async function releaseFiles(storedFiles: PickedFile[]): Promise<void> {
    const storedUris = new Set(storedFiles.map(({ uri }) => uri));
    const importedFiles = files.filter(({ uri }) => storedUris.has(uri));
    // Not awaited, so that the import ends now.
    deleteUnchangedFiles(directoryUri, importedFiles).catch(logger.logError);
  }

  return { kind: 'directory', files, release: releaseFiles };
}
