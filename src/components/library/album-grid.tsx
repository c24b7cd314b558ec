import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { type Collection, getInitials } from '@/domain/library/collection';
import { joinDetails } from '@/domain/text/format';
import { GAPS } from '@/styles/metrics';

import { AlbumTile, TILE_LIST_INSET } from './album-tile';
import { getIndexInset, IndexedList } from './indexed-list';

const COLUMN_COUNT = 2;

interface AlbumGridProps {
  albums: Collection[];
  showsYear: boolean;
}

export function AlbumGrid({ albums, showsYear }: AlbumGridProps): ReactElement {
  const initials = getInitials(albums);
  const paddingRight = TILE_LIST_INSET + getIndexInset(initials) / 2;
  const gridWidth = useWindowDimensions().width - TILE_LIST_INSET - paddingRight;
  return (
    <IndexedList
      data={albums}
      initials={initials}
      numColumns={COLUMN_COUNT}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <AlbumTile
          album={item}
          caption={joinDetails(showsYear && item.year?.toString(), item.subtitle)}
          size={gridWidth / COLUMN_COUNT - GAPS.grid}
        />
      )}
      contentContainerStyle={{ paddingTop: 2, paddingLeft: TILE_LIST_INSET, paddingRight }}
    />
  );
}
