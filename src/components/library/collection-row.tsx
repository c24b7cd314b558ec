import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Cover } from '@/components/ui/cover';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import type { Collection, CollectionKind, CollectionReference } from '@/domain/library/collection';
import { formatTrackTotals } from '@/domain/text/format';
import { RADII, SIZES } from '@/styles/metrics';

export const COLLECTION_ICONS: Record<CollectionKind, IconName> = {
  all: 'musical-notes',
  folder: 'folder',
  artist: 'person',
  album: 'disc',
  genre: 'pricetag',
};

export function openCollection({ kind, id }: CollectionReference): void {
  router.push({ pathname: '/collection', params: { kind, id } });
}

export function CollectionRow({ collection }: { collection: Collection }): ReactElement {
  const { kind, title, artworkPaths } = collection;
  const icon = COLLECTION_ICONS[kind];
  const radius = kind === 'artist' ? RADII.capsule : RADII.artwork;
  return (
    <ListRow
      title={title}
      subtitle={formatTrackTotals(collection)}
      leading={
        kind === 'all' ? (
          <IconTile icon={icon} size={SIZES.mosaic} />
        ) : (
          <Cover
            artworkPaths={artworkPaths}
            size={SIZES.mosaic}
            radius={radius}
            fallbackIcon={icon}
          />
        )
      }
      detail={<Icon name="chevron-forward" size={18} color="tertiaryText" />}
      onPress={() => openCollection(collection)}
    />
  );
}
