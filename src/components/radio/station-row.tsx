import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { getCurrentItem } from '@/domain/queue/queue';
import { formatStationDetails } from '@/domain/radio/station-labels';
import type { Station } from '@/domain/station';
import { useStoreState } from '@/hooks/use-app';
import { DISABLED_OPACITY } from '@/styles/metrics';

import { FavouriteStationButton } from './favourite-station-button';
import { openStationMenu } from './station-navigation';
import { StationTile } from './station-tile';

interface StationRowProps {
  station: Station;
  index: number;
  onPress(index: number): void;
}

export const StationRow = memo(function StationRow({
  station,
  index,
  onPress,
}: StationRowProps): ReactElement {
  const isOnline = useStoreState('networkStore', (state) => state.isOnline);
  const isCurrent = useStoreState(
    'playerStore',
    (state) => getCurrentItem(state)?.stationId === station.stationId,
  );
  return (
    <ListRow
      title={station.name}
      subtitle={formatStationDetails(station)}
      titleColor={isOnline ? undefined : 'secondaryText'}
      isHighlighted={isCurrent}
      leading={
        <View style={!isOnline && styles.offlineTile}>
          <StationTile station={station} />
        </View>
      }
      trailing={<FavouriteStationButton station={station} />}
      longPressAction={{ label: 'More options', onPress: () => openStationMenu(station) }}
      onPress={() => onPress(index)}
    />
  );
});

const styles = StyleSheet.create({
  offlineTile: { opacity: DISABLED_OPACITY },
});
