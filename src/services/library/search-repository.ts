import { createSearchIndex, type SearchIndex } from '@/domain/library/search-index';
import type { SqlExecutor } from '@/services/database/database';

export const SEARCH_SCOPES = ['track', 'artist', 'album'] as const;

export type SearchScope = (typeof SEARCH_SCOPES)[number];

// tracksBySearchText orders the tracks of a group by disc and track number.
const TRACK_GROUPS = `SELECT json_group_array(id) AS ids,
    albumSearchText || char(10) || group_concat(ownSearchText || char(10), '') AS lines
  FROM visibleTracks GROUP BY albumSearchText`;

/** The collections of a kind are one group, which shares no text. */
const COLLECTION_GROUP = `SELECT json_group_array(id) AS ids,
    char(10) || group_concat(searchText || char(10), '') AS lines
  FROM (SELECT id, searchText FROM collections WHERE kind = ? ORDER BY sortKey)`;

export async function selectSearchIndex(
  executor: SqlExecutor,
  scope: SearchScope,
): Promise<SearchIndex> {
  const [row] = await executor.selectRows<{ idGroups: string; text: string | null }>(
    `SELECT json_group_array(json(ids)) AS idGroups, group_concat(lines, '') AS text
     FROM (${scope === 'track' ? TRACK_GROUPS : COLLECTION_GROUP})`,
    scope === 'track' ? [] : [scope],
  );
  return createSearchIndex(JSON.parse(row?.idGroups ?? '[]') as string[][], row?.text ?? '');
}
