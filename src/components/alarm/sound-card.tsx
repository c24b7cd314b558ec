import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSourceSummary } from '@/components/source/use-source-summary';
import { AppText } from '@/components/ui/app-text';
import { RowCard } from '@/components/ui/card';
import { CardRow, type CardRowProps } from '@/components/ui/card-row';
import { Icon } from '@/components/ui/icon';
import { Slider } from '@/components/ui/slider';
import { SliderRow } from '@/components/ui/slider-row';
import { RAMP_RANGE_SEC, VOLUME_RANGE_PERCENT } from '@/domain/alarm/alarm';
import { TONE_NAME } from '@/domain/alarm/alarm-labels';
import { useStoreState } from '@/hooks/use-app';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { GAPS } from '@/styles/metrics';

const COVER_SIZE = 28;

/** Has its slider beside the title, unless large text needs the whole line for the title. */
function CompactSliderRow(props: ComponentProps<typeof SliderRow>): ReactElement {
  if (useHasLargeText()) return <SliderRow {...props} />;
  const { icon, title, formatValue, ...sliderProps } = props;
  const valueText = formatValue(props.value);
  return (
    <CardRow
      icon={icon}
      title={title}
      trailing={
        <View style={[styles.trailing, styles.slider]}>
          <Slider label={title} valueText={valueText} {...sliderProps} />
          <AppText aria-hidden color="secondaryText" isTabular style={styles.sliderValue}>
            {valueText}
          </AppText>
        </View>
      }
    />
  );
}

function SourceRow(): ReactElement {
  const sourceRef = useStoreState('alarmStore', (state) => state.sourceRef);
  const source = useSourceSummary(sourceRef, COVER_SIZE);
  const name = source?.name ?? TONE_NAME;
  const rowProps: CardRowProps = {
    icon: sourceRef?.kind === 'station' ? 'radio-outline' : 'musical-notes-outline',
    title: 'Wake to',
    onPress: () => router.push('/alarm-source'),
  };
  if (useHasLargeText()) return <CardRow {...rowProps} value={name} />;
  return (
    <CardRow
      {...rowProps}
      trailing={
        <View style={styles.trailing}>
          {source?.cover}
          <AppText color="secondaryText" numberOfLines={1} style={styles.sourceName}>
            {name}
          </AppText>
          <Icon name="chevron-forward" size={16} color="secondaryText" />
        </View>
      }
    />
  );
}

export function SoundCard(): ReactElement {
  const { volumePercent, rampSec, updateSound } = useStoreState('alarmStore', (state) => state);
  return (
    <RowCard>
      <SourceRow />
      <CompactSliderRow
        icon="volume-medium-outline"
        title="Volume"
        {...VOLUME_RANGE_PERCENT}
        value={volumePercent}
        formatValue={(percent) => `${percent}%`}
        onChange={(percent) => updateSound({ volumePercent: percent })}
      />
      <CompactSliderRow
        icon="trending-up-outline"
        title="Ramp up"
        {...RAMP_RANGE_SEC}
        value={rampSec}
        formatValue={(seconds) => `${seconds} s`}
        onChange={(seconds) => updateSound({ rampSec: seconds })}
      />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  trailing: {
    maxWidth: '60%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: GAPS.chip,
  },
  sourceName: { flexShrink: 1 },
  slider: { width: '58%', marginVertical: -4 },
  sliderValue: { minWidth: 42, textAlign: 'right' },
});
