import { finishAccountDeletions } from './accounts/delete-account';
import { expireReservations } from './files/expire-reservations';
import { FILES_COLLECTION } from './files/file-records';
import { runQueuedObjectDeletions } from './files/object-deletions';
import type { ServerContext } from './server-context';

/** Each step saves its progress, so the next run continues a run that failed or timed out. */
export async function runCleanup(context: ServerContext): Promise<void> {
  await expireReservations(context, context.firestore.collectionGroup(FILES_COLLECTION));
  await finishAccountDeletions(context);
  await runQueuedObjectDeletions(context);
}
