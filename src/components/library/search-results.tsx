import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonRow } from '@/components/ui/skeleton-rows';
import type { CollectionReference } from '@/domain/library/collection';
import { formatInteger } from '@/domain/text/format';
import { useServices, useStores } from '@/hooks/use-app';
import {
  COLLAPSED_MATCH_COUNT,
  getSearchResultsQuery,
  type SearchMatches,
} from '@/stores/library/search-query';
import { INSETS } from '@/styles/metrics';

import { CollectionRow } from './collection-row';
import { LibraryQueryView } from './library-query-view';
import { NoMatches } from './no-matches';
import { SelectionMenuButton } from './selection-menu-button';
import { TrackList } from './track-list';

const LIST_TITLE = 'Search results';

function MatchingCollectionRow(reference: CollectionReference): ReactElement {
  const { data: collection } = useQuery(useStores().libraryQueries.getCollection(reference));
  return collection ? <CollectionRow collection={collection} /> : <SkeletonRow />;
}

/** Returns the heading and the rows of the matching artists or albums; nothing if none match. */
function useCollectionSection(
  kind: 'artist' | 'album',
  title: string,
  ids: string[],
): ReactElement[] {
  const [isExpanded, setIsExpanded] = useState(false);
  if (ids.length === 0) return [];

  const toggleAction = {
    label: isExpanded ? 'Show fewer' : 'Show all',
    onPress: () => setIsExpanded(!isExpanded),
  };
  const visibleIds = isExpanded ? ids : ids.slice(0, COLLAPSED_MATCH_COUNT);
  return [
    <SectionHeader
      key={kind}
      title={title}
      detail={formatInteger(ids.length)}
      action={ids.length > COLLAPSED_MATCH_COUNT ? toggleAction : undefined}
    />,
    // Keyed by index, so that a keystroke updates these rows and does not mount new ones.
    ...visibleIds.map((id, index) => (
      <MatchingCollectionRow key={`${kind}/${index}`} kind={kind} id={id} />
    )),
  ];
}

function SongsHeader({ trackIds }: { trackIds: string[] }): ReactElement {
  return (
    <View style={styles.songsHeader}>
      <View style={styles.songsTitle}>
        <SectionHeader title="Songs" detail={formatInteger(trackIds.length)} />
      </View>
      <SelectionMenuButton title={LIST_TITLE} trackIds={trackIds} />
    </View>
  );
}

// Memoized, so that the previous matches do not render again while the next ones load.
const Matches = memo(function Matches({ matches }: { matches: SearchMatches }): ReactElement {
  const { searchText, trackIds, artistIds, albumIds } = matches;
  const artistRows = useCollectionSection('artist', 'Artists', artistIds);
  const albumRows = useCollectionSection('album', 'Albums', albumIds);
  const songRows = trackIds.length > 0 ? [<SongsHeader key="songs" trackIds={trackIds} />] : [];
  return (
    <TrackList
      trackIds={trackIds}
      origin={LIST_TITLE}
      leadingRows={[...artistRows, ...albumRows, ...songRows]}
      scrollResetKey={searchText}
      ListEmptyComponent={<NoMatches />}
    />
  );
});

/** The artists, albums and songs that match `searchText`. */
export function SearchResults({ searchText }: { searchText: string }): ReactElement {
  const query = getSearchResultsQuery(
    useServices().queryClient,
    useStores().libraryQueries,
    searchText,
  );
  return (
    <LibraryQueryView query={{ ...query, placeholderData: keepPreviousData }}>
      {(matches) => <Matches matches={matches} />}
    </LibraryQueryView>
  );
}

const styles = StyleSheet.create({
  songsHeader: { flexDirection: 'row', alignItems: 'flex-end', paddingRight: INSETS.highlight },
  songsTitle: { flex: 1 },
});
