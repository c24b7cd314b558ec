import type { TransferJob, TransferKind } from '@/domain/cloud/transfer-job';
import type { SqlExecutor } from '@/services/database/database';
import { insertRows, JSON_VALUES, selectJson } from '@/services/database/json-sql';

/** A job that was running when the app stopped is queued again. */
export function selectJobs(
  executor: SqlExecutor,
  kind: TransferKind,
  ownerId: string,
): Promise<TransferJob[]> {
  return selectJson(
    executor,
    `SELECT json_group_array(json_object(
       'trackId', trackId, 'state', iif(error IS NULL, 'queued', 'failed'),
       'progress', 0, 'error', error
     )) AS json
     FROM (SELECT * FROM transferJobs WHERE kind = ? AND ownerId = ? ORDER BY rowid)`,
    [kind, ownerId],
  );
}

export function saveJobs(
  executor: SqlExecutor,
  kind: TransferKind,
  ownerId: string,
  jobs: readonly TransferJob[],
): Promise<void> {
  const rows = jobs.map(({ trackId, error }) => ({ trackId, kind, ownerId, error }));
  return insertRows(executor, 'transferJobs', rows, 'REPLACE');
}

export function deleteJobs(
  executor: SqlExecutor,
  kind: TransferKind,
  trackIds: readonly string[],
): Promise<void> {
  return executor.executeStatement(
    `DELETE FROM transferJobs WHERE kind = ? AND trackId IN ${JSON_VALUES}`,
    [kind, JSON.stringify(trackIds)],
  );
}

export function deleteOtherOwnersJobs(
  executor: SqlExecutor,
  ownerId: string | null,
): Promise<void> {
  return executor.executeStatement('DELETE FROM transferJobs WHERE ownerId IS NOT ?', [ownerId]);
}
