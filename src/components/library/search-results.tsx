import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonRow } from '@/components/ui/skeleton-rows';
import type { CollectionReference } from '@/domain/library/collection';
import { findMatchingIds, type SearchIndex } from '@/domain/library/search-index';
import { formatInteger } from '@/domain/text/format';
import { useStores } from '@/hooks/use-app';
import { INSETS } from '@/styles/metrics';

import { CollectionRow } from './collection-row';
import { LibraryQueryView } from './library-query-view';
import { NoMatches } from './no-matches';
import { SelectionMenuButton } from './selection-menu-button';
import { TrackList } from './track-list';

const LIST_TITLE = 'Search results';
const COLLAPSED_ROW_COUNT = 3;

function MatchingCollectionRow(reference: CollectionReference): ReactElement {
  const { data: collection } = useQuery(useStores().libraryQueries.getCollection(reference));
  return collection ? <CollectionRow collection={collection} /> : <SkeletonRow />;
}

/** Returns the heading and the rows of the matching artists or albums; nothing if none match. */
function useCollectionSection(
  kind: 'artist' | 'album',
  title: string,
  searchText: string,
): ReactElement[] {
  const { data: index } = useQuery(useStores().libraryQueries.getSearchIndex(kind));
  const [isExpanded, setIsExpanded] = useState(false);
  const ids = index ? findMatchingIds(index, searchText) : [];
  if (ids.length === 0) return [];

  const toggleAction = {
    label: isExpanded ? 'Show fewer' : 'Show all',
    onPress: () => setIsExpanded(!isExpanded),
  };
  const visibleIds = isExpanded ? ids : ids.slice(0, COLLAPSED_ROW_COUNT);
  return [
    <SectionHeader
      key={kind}
      title={title}
      detail={formatInteger(ids.length)}
      action={ids.length > COLLAPSED_ROW_COUNT ? toggleAction : undefined}
    />,
    ...visibleIds.map((id) => <MatchingCollectionRow key={`${kind}/${id}`} kind={kind} id={id} />),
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

function Matches({ index, searchText }: { index: SearchIndex; searchText: string }): ReactElement {
  const trackIds = useMemo(() => findMatchingIds(index, searchText), [index, searchText]);
  const artistRows = useCollectionSection('artist', 'Artists', searchText);
  const albumRows = useCollectionSection('album', 'Albums', searchText);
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
}

/** The artists, albums and songs that match `searchText`. */
export function SearchResults({ searchText }: { searchText: string }): ReactElement {
  return (
    <LibraryQueryView query={useStores().libraryQueries.getSearchIndex('track')}>
      {(index) => <Matches index={index} searchText={searchText} />}
    </LibraryQueryView>
  );
}

const styles = StyleSheet.create({
  songsHeader: { flexDirection: 'row', alignItems: 'flex-end', paddingRight: INSETS.highlight },
  songsTitle: { flex: 1 },
});
