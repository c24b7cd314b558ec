import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { closeSheetAndRun } from '@/components/library/library-routes';
import { AppText } from '@/components/ui/app-text';
import { MenuItem } from '@/components/ui/menu-item';
import { Sheet, SheetScrollView } from '@/components/ui/sheet';
import { isCustomStation } from '@/domain/radio/custom-station';
import { isFavouriteStation } from '@/domain/radio/saved-stations';
import { formatStationDescription, formatStationQuality } from '@/domain/radio/station-labels';
import { joinDetails } from '@/domain/text/format';
import { useStores, useStoreState } from '@/hooks/use-app';
import { useRouteParams } from '@/hooks/use-route-params';
import { GAPS, INSETS } from '@/styles/metrics';

import { stationMenuParamsSchema } from './station-navigation';

export function StationMenuSheet(): ReactElement {
  const { station } = useRouteParams(stationMenuParamsSchema);
  const { stationId } = station;
  const { playStationNext, addStationToQueue, toggleFavourite } =
    useStores().stationStore.getState();
  const isFavourite = useStoreState('stationStore', (state) =>
    isFavouriteStation(state, stationId),
  );
  return (
    <Sheet title={station.name} closeLabel="Cancel">
      <SheetScrollView hasInsets={false}>
        <AppText color="secondaryText" numberOfLines={2} style={styles.subtitle}>
          {joinDetails(formatStationDescription(station), formatStationQuality(station))}
        </AppText>
        <MenuItem
          icon="play-skip-forward"
          label="Play next"
          onPress={() => closeSheetAndRun(() => playStationNext(station))}
        />
        <MenuItem
          icon="list"
          label="Add to queue"
          onPress={() => closeSheetAndRun(() => addStationToQueue(station))}
        />
        <MenuItem
          icon={isFavourite ? 'star-outline' : 'star'}
          label={isFavourite ? 'Remove from Favourites' : 'Add to Favourites'}
          onPress={() => closeSheetAndRun(() => toggleFavourite(station))}
        />
        {isCustomStation(station) && isFavourite && (
          <MenuItem
            icon="pencil"
            label="Edit station"
            onPress={() => router.replace({ pathname: '/custom-station', params: { stationId } })}
          />
        )}
      </SheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  subtitle: { paddingHorizontal: INSETS.screen, paddingBottom: GAPS.chip },
});
