import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAPS, INSETS } from '@/styles/metrics';

import type { AdjustableRange } from './adjustable-props';
import { AppText } from './app-text';
import { CardRow } from './card-row';
import type { IconName } from './icon';
import { Slider } from './slider';

interface SliderRowProps extends AdjustableRange {
  icon: IconName;
  title: string;
  note?: string;
  value: number;
  formatValue(value: number): string;
  onChange(value: number): void;
}

/** A card row with a slider beneath its title. */
export function SliderRow({
  icon,
  title,
  note,
  formatValue,
  ...sliderProps
}: SliderRowProps): ReactElement {
  const valueText = formatValue(sliderProps.value);
  return (
    <View>
      <CardRow icon={icon} title={title} value={valueText} />
      <View style={styles.body}>
        <View style={styles.sliderLine}>
          <AppText aria-hidden variant="micro" color="secondaryText">
            {formatValue(sliderProps.minimum)}
          </AppText>
          <Slider label={title} valueText={valueText} {...sliderProps} />
          <AppText aria-hidden variant="micro" color="secondaryText">
            {formatValue(sliderProps.maximum)}
          </AppText>
        </View>
        {note ? (
          <AppText variant="subtitle" color="secondaryText" style={styles.note}>
            {note}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { marginTop: -16, paddingLeft: 48, paddingRight: INSETS.card },
  sliderLine: { flexDirection: 'row', alignItems: 'center', gap: GAPS.grid },
  note: { marginBottom: GAPS.row },
});
