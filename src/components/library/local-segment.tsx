import type { ReactElement } from 'react';

import { ALL_SONGS, type Collection } from '@/domain/library/collection';
import { useStores } from '@/hooks/use-app';

import { AlbumGrid } from './album-grid';
import { CollectionList } from './collection-list';
import { EmptyLibrary } from './empty-library';
import { LibraryQueryView } from './library-query-view';

export type LocalSegmentKind = 'folder' | 'artist' | 'album' | 'genre';

function Collections({
  kind,
  allSongs,
}: {
  kind: LocalSegmentKind;
  allSongs: Collection;
}): ReactElement {
  const { libraryQueries } = useStores();
  if (kind === 'folder') {
    return (
      <LibraryQueryView query={libraryQueries.getCollections('folder', 'name')}>
        {(folders) => <CollectionList collections={[allSongs, ...folders]} />}
      </LibraryQueryView>
    );
  }
  return (
    <LibraryQueryView query={libraryQueries.getCollections(kind, 'name')}>
      {(collections) =>
        kind === 'album' ? (
          <AlbumGrid albums={collections} />
        ) : (
          <CollectionList collections={collections} />
        )
      }
    </LibraryQueryView>
  );
}

interface LocalSegmentProps {
  kind: LocalSegmentKind;
  onConnectCloud(): void;
}

/** Folders, Artists, Albums or Genres. */
export function LocalSegment({ kind, onConnectCloud }: LocalSegmentProps): ReactElement {
  const { libraryQueries } = useStores();
  return (
    <LibraryQueryView query={libraryQueries.getCollection(ALL_SONGS)}>
      {(allSongs) =>
        allSongs ? (
          <Collections key={kind} kind={kind} allSongs={allSongs} />
        ) : (
          <EmptyLibrary onConnectCloud={onConnectCloud} />
        )
      }
    </LibraryQueryView>
  );
}
