import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SelectionMenuButton } from '@/components/library/selection-menu-button';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { TextButton } from '@/components/ui/text-button';
import { isDeviceMedia } from '@/domain/device-library/device-item';
import { createTrackInput } from '@/domain/queue/queue';
import { formatQuantity } from '@/domain/text/format';
import { useStores, useStoreState } from '@/hooks/use-app';
import { GAPS, INSETS } from '@/styles/metrics';

export const DEVICE_LIST_TITLE = 'Device Library';

function ScanStatus({ onRetry }: { onRetry(): void }): ReactElement {
  const scan = useStoreState('deviceLibraryStore', (state) => state.scan);
  if (scan.status === 'failed') {
    return (
      <View style={styles.line}>
        <AppText role="alert" variant="subtitle" color="errorText">
          Couldn’t update the list
        </AppText>
        <TextButton isCompact label="Retry" onPress={onRetry} style={styles.retryButton} />
      </View>
    );
  }
  return (
    <AppText variant="subtitle" color="secondaryText" isTabular>
      {scan.status === 'readingTags' ? `Reading song details · ${scan.percent}%` : 'On this phone'}
    </AppText>
  );
}

interface DeviceListHeaderProps {
  trackIds: string[];
  onRetry(): void;
}

/** Stays above the list, so that the equalizer badge is visible wherever a song was tapped. */
export function DeviceListHeader({ trackIds, onRetry }: DeviceListHeaderProps): ReactElement {
  const { shufflePlayQueue } = useStores().playerStore.getState();
  const isDeviceTrack = useStoreState('playerStore', (state) => isDeviceMedia(state.currentMedia));
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <View style={styles.line}>
          <AppText role="heading" variant="heading">
            {formatQuantity(trackIds.length, 'song')}
          </AppText>
          {isDeviceTrack && (
            <Badge tone="accent" icon="information-circle" label="EQ not available" />
          )}
        </View>
        <ScanStatus onRetry={onRetry} />
      </View>
      <IconButton
        variant="filled"
        icon="shuffle"
        label={`Shuffle ${DEVICE_LIST_TITLE}`}
        onPress={() => void shufflePlayQueue(createTrackInput(trackIds, DEVICE_LIST_TITLE))}
      />
      <SelectionMenuButton title={DEVICE_LIST_TITLE} trackIds={trackIds} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: INSETS.screen,
    paddingRight: INSETS.highlight,
    paddingVertical: 6,
  },
  text: { flex: 1 },
  // Its touch target extends beyond the line of text.
  retryButton: { marginVertical: -13 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAPS.chip },
});
