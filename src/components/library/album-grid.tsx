import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Cover } from '@/components/ui/cover';
import { Touchable } from '@/components/ui/touchable';
import type { Collection } from '@/domain/library/collection';
import { useBarLayout } from '@/hooks/use-bar-layout';
import { GAPS, INSETS, RADII } from '@/styles/metrics';

import { openCollection } from './collection-row';

const COLUMN_COUNT = 2;
const LIST_INSET = INSETS.screen - GAPS.grid / 2;

export function AlbumTile({ album, size }: { album: Collection; size: number }): ReactElement {
  return (
    <Touchable onPress={() => openCollection(album)} style={[styles.tile, { width: size }]}>
      <Cover
        artworkPaths={album.artworkPaths.slice(0, 1)}
        size={size}
        radius={RADII.cover}
        fallbackIcon="disc"
      />
      <AppText variant="label" numberOfLines={1} style={styles.title}>
        {album.title}
      </AppText>
      <AppText variant="subtitle" color="secondaryText" numberOfLines={1}>
        {album.subtitle}
      </AppText>
    </Touchable>
  );
}

export function AlbumGrid({ albums }: { albums: Collection[] }): ReactElement {
  const { contentPadding } = useBarLayout();
  const tileSize = (useWindowDimensions().width - 2 * LIST_INSET) / COLUMN_COUNT - GAPS.grid;
  return (
    <FlashList
      data={albums}
      numColumns={COLUMN_COUNT}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <AlbumTile album={item} size={tileSize} />}
      contentContainerStyle={{
        paddingHorizontal: LIST_INSET,
        paddingTop: GAPS.tile,
        paddingBottom: contentPadding,
      }}
    />
  );
}

const styles = StyleSheet.create({
  tile: { marginHorizontal: GAPS.grid / 2, marginBottom: 16 },
  title: { marginTop: 8 },
});
