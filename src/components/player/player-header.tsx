import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { closeScreen } from '@/components/ui/navigation';
import { getCurrentItem } from '@/domain/queue/queue';
import { useStoreState } from '@/hooks/use-app';
import { COMPACT_FONT_SCALE, GAPS, SIZES } from '@/styles/metrics';

export function PlayerHeader({ menuButton }: { menuButton?: ReactNode }): ReactElement {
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
      <View style={styles.menu}>{menuButton}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: GAPS.row },
  origin: { flex: 1, alignItems: 'center' },
  menu: { width: SIZES.touchTarget },
});
