import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

/** Repeats `query` until it is empty. `removeMatches` must make its documents stop matching. */
export async function drainQuery<Data>(
  query: Query<Data>,
  removeMatches: (snapshots: QueryDocumentSnapshot<Data>[]) => Promise<void>,
): Promise<void> {
  for (let page = await query.get(); !page.empty; page = await query.get()) {
    await removeMatches(page.docs);
  }
}
