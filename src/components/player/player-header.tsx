import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openStationMenu } from '@/components/radio/station-navigation';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { closeScreen } from '@/components/ui/navigation';
import type { Media } from '@/domain/media';
import { getCurrentItem } from '@/domain/queue/queue';
import { useStoreState } from '@/hooks/use-app';
import { COMPACT_FONT_SCALE, GAPS } from '@/styles/metrics';

function openMenu(media: Media): void {
  if (media.kind === 'station') openStationMenu(media.station);
  else router.push({ pathname: '/track-menu', params: { trackId: media.track.id } });
}

export function PlayerHeader(): ReactElement {
  const media = useStoreState('playerStore', (state) => state.currentMedia);
  const item = useStoreState('playerStore', getCurrentItem);
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-down" label="Close Now Playing" onPress={closeScreen} />
      {item && (
        <View accessible style={styles.origin}>
          <AppText
            variant="subtitle"
            color="secondaryText"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {item.stationId === null ? 'Playing from' : 'Playing from radio'}
          </AppText>
          <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {item.origin}
          </AppText>
        </View>
      )}
      {media && (
        <IconButton
          icon="ellipsis-horizontal"
          label="More options"
          onPress={() => openMenu(media)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: GAPS.row },
  origin: { flex: 1, alignItems: 'center' },
});
