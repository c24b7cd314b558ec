import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Cover } from '@/components/ui/cover';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import type { Collection, CollectionKind } from '@/domain/library/collection';
import { formatTrackTotals, joinDetails } from '@/domain/text/format';
import { RADII, SIZES } from '@/styles/metrics';

import { openCollection } from './library-routes';
import { useShuffleAction } from './use-shuffle-action';

export const COLLECTION_ICONS: Record<CollectionKind, IconName> = {
  all: 'musical-notes',
  folder: 'folder',
  artist: 'person',
  album: 'disc',
  genre: 'pricetag',
};

/** An album or an artist has one cover. The other kinds have a mosaic. */
export function getCoverPaths({ kind, artworkPaths }: Collection): string[] {
  return kind === 'album' || kind === 'artist' ? artworkPaths.slice(0, 1) : artworkPaths;
}

export function CollectionRow({ collection }: { collection: Collection }): ReactElement {
  const shuffleAction = useShuffleAction(collection);
  const { kind, title, subtitle } = collection;
  const icon = COLLECTION_ICONS[kind];
  const rowProps = {
    title,
    subtitle: joinDetails(subtitle, formatTrackTotals(collection)),
    longPressAction: shuffleAction,
    onPress: () => openCollection(collection),
  };
  if (kind === 'all') {
    return (
      <ListRow
        {...rowProps}
        leading={<IconTile icon={icon} size={SIZES.mosaic} />}
        trailing={
          <IconButton
            variant="filled"
            icon="shuffle"
            {...shuffleAction}
            style={styles.shuffleButton}
          />
        }
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      leading={
        <Cover
          artworkPaths={getCoverPaths(collection)}
          size={SIZES.mosaic}
          radius={kind === 'artist' ? RADII.capsule : RADII.artwork}
          fallbackIcon={icon}
        />
      }
      detail={<Icon name="chevron-forward" size={18} color="tertiaryText" />}
    />
  );
}

const styles = StyleSheet.create({
  shuffleButton: { marginRight: 4 },
});
