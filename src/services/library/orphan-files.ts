// The file system and the database share no transaction. A path is therefore recorded before its
// file is added and when its row is deleted, so that a file without a row is always found again.
import type { SqlExecutor } from '@/services/database/database';
import { insertRows, selectIds } from '@/services/database/json-sql';
import type { FileStorage } from '@/services/files/file-storage';

export function addOrphanCandidates(executor: SqlExecutor, paths: string[]): Promise<void> {
  const rows = paths.map((path) => ({ path }));
  return insertRows(executor, 'orphanCandidates', rows, 'IGNORE');
}

/** Deletes the recorded files that no track refers to. */
export async function deleteOrphanFiles(
  executor: SqlExecutor,
  fileStorage: FileStorage,
): Promise<void> {
  const orphanPaths = await selectIds(
    executor,
    `SELECT path AS id FROM orphanCandidates
     WHERE NOT EXISTS (SELECT 1 FROM tracks WHERE uri = path OR artworkPath = path)`,
  );
  for (const path of orphanPaths) await fileStorage.deleteFile(path);
  await executor.executeStatement('DELETE FROM orphanCandidates');
}
