import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SectionHeader } from '@/components/ui/section-header';
import type { Collection } from '@/domain/library/collection';
import { formatQuantity, joinDetails } from '@/domain/text/format';

import { AlbumTile, TILE_LIST_INSET } from './album-tile';

const TILE_SIZE = 136;

interface ArtistAlbumsProps {
  artistId: string;
  albums: Collection[];
}

/** An album on which the artist is only a guest names its own artist. */
function getCaption(album: Collection, artistId: string): string {
  if (album.parentId !== artistId) return album.subtitle;
  return joinDetails(album.year?.toString(), formatQuantity(album.trackCount, 'song'));
}

export function ArtistAlbums({ artistId, albums }: ArtistAlbumsProps): ReactElement {
  return (
    <>
      <SectionHeader title="Albums" />
      <FlashList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={albums}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <AlbumTile album={item} caption={getCaption(item, artistId)} size={TILE_SIZE} />
        )}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: TILE_LIST_INSET },
});
