import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '@/hooks/use-has-large-text';
import { GAPS } from '@/styles/metrics';

import { CardRow, type CardRowProps } from './card-row';
import { SegmentedControl, type SegmentedControlProps } from './segmented-control';

type SegmentedRowProps<Value> = SegmentedControlProps<Value> &
  Pick<CardRowProps, 'icon' | 'subtitle'>;

/** A card row with a segmented control: beside a short title, and otherwise beneath the text. */
export function SegmentedRow<Value extends string>({
  icon,
  subtitle,
  ...controlProps
}: SegmentedRowProps<Value>): ReactElement {
  const hasLargeText = useHasLargeText();
  const title = controlProps.label;
  const control = <SegmentedControl {...controlProps} />;
  if (!subtitle && !hasLargeText) return <CardRow icon={icon} title={title} trailing={control} />;
  return (
    <View style={styles.row}>
      <CardRow icon={icon} title={title} subtitle={subtitle} />
      <View style={styles.control}>{control}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 6, paddingBottom: GAPS.grid },
  control: { alignItems: 'flex-start', paddingTop: 2, paddingLeft: 48 },
});
