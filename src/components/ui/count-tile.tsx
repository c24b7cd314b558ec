import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatInteger } from '@/domain/text/format';
import type { ColorName } from '@/styles/colors';
import { COMPACT_FONT_SCALE, GAPS, RADII } from '@/styles/metrics';

import { AppText } from './app-text';
import { Card } from './card';
import { Icon, type IconName } from './icon';

interface CountTileProps {
  label: string;
  count: number;
  icon: IconName;
  iconColor: ColorName;
}

export function CountTile({ label, count, icon, iconColor }: CountTileProps): ReactElement {
  return (
    <Card style={styles.tile}>
      <View accessible role="group" aria-label={`${count} ${label.toLowerCase()}`}>
        <View style={styles.tileHeader}>
          <AppText
            variant="title"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.flexibleText}
          >
            {formatInteger(count)}
          </AppText>
          <Icon name={icon} size={18} color={iconColor} />
        </View>
        <AppText
          variant="subtitle"
          color="secondaryText"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {label}
        </AppText>
      </View>
    </Card>
  );
}

/** The totals at the top of a report. */
export function CountTileRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAPS.chip },
  tile: { flex: 1, paddingHorizontal: 13, paddingVertical: 11, borderRadius: RADII.cover },
  tileHeader: { flexDirection: 'row', alignItems: 'center' },
  flexibleText: { flex: 1 },
});
