import { createSearchIndex, type SearchIndex } from '@/domain/library/search-index';
import type { SqlExecutor } from '@/services/database/database';
import { selectJson } from '@/services/database/json-sql';

export type SearchScope = 'track' | 'artist' | 'album';

const SEARCHED_ROWS: Record<SearchScope, string> = {
  track: 'visibleTracks ORDER BY titleSortKey',
  artist: `collections WHERE kind = 'artist' ORDER BY sortKey`,
  album: `collections WHERE kind = 'album' ORDER BY sortKey`,
};

export async function selectSearchIndex(
  executor: SqlExecutor,
  scope: SearchScope,
): Promise<SearchIndex> {
  const { ids, text } = await selectJson<{ ids: string[]; text: string | null }>(
    executor,
    `SELECT json_object(
       'ids', json_group_array(id),
       'text', group_concat(searchText || char(10), '')
     ) AS json
     FROM (SELECT id, searchText FROM ${SEARCHED_ROWS[scope]})`,
  );
  return createSearchIndex(ids, text ?? '');
}
