import type { ReactElement } from 'react';

import { triggerHaptic } from '@/components/ui/haptics';
import { IconButton, type IconButtonProps } from '@/components/ui/icon-button';
import { isFavouriteStation } from '@/domain/radio/saved-stations';
import type { Station } from '@/domain/station';
import { useStores, useStoreState } from '@/hooks/use-app';

interface FavouriteStationButtonProps extends Pick<
  IconButtonProps,
  'variant' | 'iconSize' | 'style'
> {
  station: Station;
}

export function FavouriteStationButton({
  station,
  ...props
}: FavouriteStationButtonProps): ReactElement {
  const { toggleFavourite } = useStores().stationStore.getState();
  const isFavourite = useStoreState('stationStore', (state) =>
    isFavouriteStation(state, station.stationId),
  );
  return (
    <IconButton
      {...props}
      icon={isFavourite ? 'star' : 'star-outline'}
      color={isFavourite ? 'accentFill' : 'secondaryText'}
      label={
        isFavourite ? `Remove ${station.name} from Favourites` : `Add ${station.name} to Favourites`
      }
      onPress={() => {
        triggerHaptic();
        toggleFavourite(station);
      }}
    />
  );
}
