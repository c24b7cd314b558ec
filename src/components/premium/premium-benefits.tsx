import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { GAPS, RADII } from '@/styles/metrics';

const BENEFITS: { icon: IconName; title: string; description: string }[] = [
  { icon: 'cloud', title: '20 GB cloud storage', description: 'Stream or download on any device' },
  { icon: 'options', title: 'Extra EQ presets', description: 'Vinyl, Hall, Deep Club and more' },
  { icon: 'eye-off', title: 'No ads', description: 'Nothing between you and the music' },
];

export function PremiumBenefits(): ReactElement {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, title, description }) => (
        <View key={title} accessible style={styles.row}>
          <IconTile icon={icon} size={52} radius={RADII.field} />
          <View style={styles.text}>
            <AppText variant="rowTitle">{title}</AppText>
            <AppText variant="subtitle" color="secondaryText">
              {description}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 18, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAPS.grid },
  text: { flex: 1, gap: 2 },
});
