import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { TabScrollView } from '@/components/ui/tab-screen';
import { ALL_SONGS, type Collection, type SegmentKind } from '@/domain/library/collection';
import { useStores, useStoreState } from '@/hooks/use-app';

import { AlbumGrid } from './album-grid';
import { CollectionList } from './collection-list';
import { COLLECTION_ICONS } from './collection-row';
import { EmptyLibrary } from './empty-library';
import { LibraryQueryView } from './library-query-view';
import { openCollection } from './library-routes';

/** The library has songs, but none with the tag that this segment groups by. */
function UntaggedSegment({ kind }: { kind: SegmentKind }): ReactElement {
  return (
    <TabScrollView>
      <EmptyState
        graphic={COLLECTION_ICONS[kind]}
        title={`No ${kind}s yet`}
        message={`Songs appear here when their tags name the ${kind}.`}
      >
        <Button
          variant="secondary"
          label="Show all songs"
          onPress={() => openCollection(ALL_SONGS)}
        />
      </EmptyState>
    </TabScrollView>
  );
}

function Collections({
  kind,
  allSongs,
}: {
  kind: SegmentKind;
  allSongs: Collection;
}): ReactElement {
  const { libraryQueries } = useStores();
  const order = useStoreState('libraryStore', (state) => state.collectionOrders[kind]);

  function renderCollections(collections: Collection[]): ReactElement {
    if (kind === 'folder') {
      return <CollectionList pinnedCollections={[allSongs]} collections={collections} />;
    }
    if (collections.length === 0) return <UntaggedSegment kind={kind} />;
    if (kind === 'album') return <AlbumGrid albums={collections} showsYear={order === 'year'} />;
    return <CollectionList pinnedCollections={[]} collections={collections} />;
  }

  return (
    <LibraryQueryView key={`${kind}/${order}`} query={libraryQueries.getCollections(kind, order)}>
      {renderCollections}
    </LibraryQueryView>
  );
}

interface LocalSegmentProps {
  kind: SegmentKind;
  onConnectCloud(): void;
}

/** Folders, Artists, Albums or Genres. */
export function LocalSegment({ kind, onConnectCloud }: LocalSegmentProps): ReactElement {
  const { libraryQueries } = useStores();
  return (
    <LibraryQueryView query={libraryQueries.getCollection(ALL_SONGS)}>
      {(allSongs) =>
        allSongs ? (
          <Collections kind={kind} allSongs={allSongs} />
        ) : (
          <EmptyLibrary onConnectCloud={onConnectCloud} />
        )
      }
    </LibraryQueryView>
  );
}
