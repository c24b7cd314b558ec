import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { formatStationQuality } from '@/domain/radio/station-labels';
import type { Station } from '@/domain/station';
import { useStoreState } from '@/hooks/use-app';
import { createStylesHook } from '@/hooks/use-theme';
import { LIVE_LINE_GRADIENT } from '@/styles/gradients';
import { GAPS, RADII } from '@/styles/metrics';

/** Replaces the seek bar while a station is current. */
export function LiveIndicator({ station }: { station: Station }): ReactElement {
  const styles = useStyles();
  const isConnecting = useStoreState('playerStore', (state) => state.status === 'loading');
  return (
    <View style={styles.indicator}>
      <View style={styles.row}>
        <LinearGradient {...LIVE_LINE_GRADIENT} style={styles.line} />
        <View style={styles.capsule}>
          <View style={styles.dot} />
          <AppText variant="caption" color="onAccentText" style={styles.label}>
            LIVE
          </AppText>
        </View>
        <LinearGradient {...LIVE_LINE_GRADIENT} style={[styles.line, styles.mirrored]} />
      </View>
      <AppText variant="micro" color="secondaryText">
        {isConnecting ? 'Connecting…' : formatStationQuality(station)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  indicator: { minHeight: 58, alignItems: 'center', gap: 6, paddingTop: GAPS.row },
  row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: GAPS.row },
  line: { flex: 1, height: 3, borderRadius: RADII.capsule },
  mirrored: { transform: [{ scaleX: -1 }] },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: GAPS.row,
    paddingVertical: 6,
    borderRadius: RADII.capsule,
    backgroundColor: colors.accentFill,
  },
  dot: { width: 7, height: 7, borderRadius: RADII.capsule, backgroundColor: colors.onAccentText },
  label: { letterSpacing: 1 },
}));
