import { type ReactElement, useMemo } from 'react';
import * as z from 'zod';

import { SectionHeader } from '@/components/ui/section-header';
import { COLLECTION_KINDS, type CollectionContents } from '@/domain/library/collection';
import { formatTrackTotals, getFormatLabel, joinDetails } from '@/domain/text/format';
import { useStores, useStoreState } from '@/hooks/use-app';
import { useRouteParams } from '@/hooks/use-route-params';

import { ArtistAlbums } from './artist-albums';
import { CollectionHeader } from './collection-header';
import { COLLECTION_ICONS, CollectionRow, getCoverPaths } from './collection-row';
import { ListScreen } from './list-screen';
import { TitleBar, useTitleBarHeight } from './title-bar';
import { TrackList } from './track-list';
import { useHeaderScroll } from './use-header-scroll';

const paramsSchema = z.object({ kind: z.enum(COLLECTION_KINDS), id: z.string() });

/** Returns the rows above the tracks: an artist's albums, or a folder's subfolders. */
function createChildRows({ collection, children, trackIds }: CollectionContents): ReactElement[] {
  if (children.length === 0) return [];
  const rows =
    collection.kind === 'artist'
      ? [<ArtistAlbums key="albums" artistId={collection.id} albums={children} />]
      : children.map((folder) => <CollectionRow key={folder.id} collection={folder} />);
  return trackIds.length > 0 ? [...rows, <SectionHeader key="songs" title="Songs" />] : rows;
}

function CollectionView({ contents }: { contents: CollectionContents }): ReactElement {
  const { collection, trackIds, initials, formats, discStarts } = contents;
  const { hiddenPart, handleScroll } = useHeaderScroll();
  const titleBarHeight = useTitleBarHeight();
  const childRows = useMemo(() => createChildRows(contents), [contents]);
  return (
    <>
      <TitleBar list={collection} isSolid={hiddenPart !== 'none'} />
      <TrackList
        trackIds={trackIds}
        origin={collection.title}
        leadingRows={childRows}
        albumArtist={collection.kind === 'album' ? collection.subtitle : undefined}
        discStarts={discStarts}
        initials={initials}
        topInset={titleBarHeight}
        isIndexHidden={hiddenPart !== 'all'}
        onScroll={handleScroll}
        ListHeaderComponent={
          <CollectionHeader
            list={collection}
            subtitle={collection.subtitle}
            details={joinDetails(
              formatTrackTotals(collection),
              formats.map(getFormatLabel).join(', '),
            )}
            artworkPaths={getCoverPaths(collection)}
            fallbackIcon={COLLECTION_ICONS[collection.kind]}
          />
        }
      />
    </>
  );
}

export function CollectionScreen(): ReactElement {
  const reference = useRouteParams(paramsSchema);
  const { libraryQueries } = useStores();
  const trackOrder = useStoreState('libraryStore', (state) => state.trackOrders[reference.kind]);
  const subfolderOrder = useStoreState('libraryStore', (state) => state.collectionOrders.folder);
  return (
    <ListScreen
      query={libraryQueries.getCollectionContents(reference, { trackOrder, subfolderOrder })}
    >
      {(contents) => <CollectionView contents={contents} />}
    </ListScreen>
  );
}
