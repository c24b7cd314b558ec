import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SectionHeader } from '@/components/ui/section-header';
import { Touchable } from '@/components/ui/touchable';
import { useStoreState } from '@/hooks/use-app';
import { GAPS, INSETS, RADII } from '@/styles/metrics';

import { openStationMenu } from './station-navigation';
import { StationTile } from './station-tile';
import { usePlayStations } from './use-play-stations';

const TILE_SIZE = 72;

export function RecentStations(): ReactElement | null {
  const recents = useStoreState('stationStore', (state) => state.recents);
  const playFromIndex = usePlayStations(recents, 'Recently played');
  if (recents.length === 0) return null;
  return (
    <>
      <SectionHeader title="Recently played" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {recents.map((station, index) => (
          <Touchable
            key={station.stationId}
            aria-label={`Play ${station.name} again`}
            longPressAction={{ label: 'More options', onPress: () => openStationMenu(station) }}
            onPress={() => playFromIndex(index)}
            style={styles.station}
          >
            <StationTile station={station} size={TILE_SIZE} radius={RADII.cover} />
            <AppText variant="caption" numberOfLines={1}>
              {station.name}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: GAPS.row, paddingHorizontal: INSETS.screen, paddingBottom: 2 },
  station: { width: TILE_SIZE, gap: 6 },
});
