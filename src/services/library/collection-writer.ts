import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import type {
  CollectionIdentity,
  CollectionKind,
  CollectionReference,
} from '@/domain/library/collection';
import { foldSearchText } from '@/domain/library/search-index';
import { getSortKey } from '@/domain/text/normalize';
import type { SqlExecutor } from '@/services/database/database';
import { insertRows, JSON_VALUES } from '@/services/database/json-sql';

import { MEMBERSHIP_CONDITIONS } from './collection-sql';

/** Adds the collections that do not exist yet. Their totals are zero until they are refreshed. */
export function insertCollections(
  transaction: SqlExecutor,
  collections: CollectionIdentity[],
): Promise<void> {
  const rows = uniqBy(collections, ({ kind, id }) => `${kind}/${id}`).map((collection) => ({
    ...collection,
    sortKey: getSortKey(`${collection.title}\u0001${collection.subtitle}`),
    searchText: foldSearchText(`${collection.title} ${collection.subtitle}`),
  }));
  return insertRows(transaction, 'collections', rows, 'IGNORE');
}

/** Recomputes the totals of `references` and deletes those that have no tracks. */
export async function refreshCollections(
  transaction: SqlExecutor,
  references: CollectionReference[],
): Promise<void> {
  for (const [kind, kindReferences] of Object.entries(groupBy(references, 'kind'))) {
    const members = `libraryTracks AS track WHERE ${MEMBERSHIP_CONDITIONS[kind as CollectionKind]}`;
    // The unary plus keeps SQLite from walking the index of every track's cover.
    const coverColumn = kind === 'all' ? 'artworkPath' : '+artworkPath';
    const parameters = [kind, JSON.stringify(uniq(kindReferences.map(({ id }) => id)))];
    await transaction.executeStatement(
      `UPDATE collections AS collection SET
         (trackCount, durationMs, addedAt, year) = (
           SELECT count(*), total(track.durationMs), max(track.addedAt), max(track.year)
           FROM ${members}),
         artworkPaths = (
           SELECT json_group_array(path)
           FROM (SELECT DISTINCT ${coverColumn} AS path FROM ${members} AND path NOT NULL LIMIT 4))
       WHERE kind = ? AND id IN ${JSON_VALUES}`,
      parameters,
    );
    await transaction.executeStatement(
      `DELETE FROM collections WHERE kind = ? AND id IN ${JSON_VALUES} AND trackCount = 0`,
      parameters,
    );
  }
}
