import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Cover } from '@/components/ui/cover';
import { Touchable } from '@/components/ui/touchable';
import type { Collection } from '@/domain/library/collection';
import { GAPS, INSETS, RADII } from '@/styles/metrics';

import { getCoverPaths } from './collection-row';
import { openCollection } from './library-routes';
import { useShuffleAction } from './use-shuffle-action';

/** The padding of a list of tiles that aligns the covers with the screen's inset. */
export const TILE_LIST_INSET = INSETS.screen - GAPS.grid / 2;

interface AlbumTileProps {
  album: Collection;
  caption: string;
  size: number;
}

export function AlbumTile({ album, caption, size }: AlbumTileProps): ReactElement {
  return (
    <Touchable
      longPressAction={useShuffleAction(album)}
      onPress={() => openCollection(album)}
      style={[styles.tile, { width: size }]}
    >
      <Cover
        artworkPaths={getCoverPaths(album)}
        size={size}
        radius={RADII.cover}
        fallbackIcon="disc"
      />
      <AppText variant="label" numberOfLines={1} style={styles.title}>
        {album.title}
      </AppText>
      <AppText variant="subtitle" color="secondaryText" numberOfLines={1}>
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { marginHorizontal: GAPS.grid / 2, marginVertical: 8 },
  title: { marginTop: 8 },
});
