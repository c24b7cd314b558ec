import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '@/hooks/use-has-large-text';
import { GAPS, INSETS, SIZES } from '@/styles/metrics';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

export interface CardRowProps extends Omit<TouchableProps, 'style'> {
  icon?: IconName;
  title: string;
  subtitle?: string;
  value?: string;
  /** Replaces the chevron of a row that has `onPress`. Pass null for neither. */
  trailing?: ReactNode;
}

export function CardRow({
  icon,
  title,
  subtitle,
  value,
  trailing,
  ...touchableProps
}: CardRowProps): ReactElement {
  const isPressable = Boolean(touchableProps.onPress);
  const isValueBelow = useHasLargeText();
  const content = (
    <>
      {icon && <Icon name={icon} color="accentFill" />}
      <View style={styles.text}>
        <AppText variant={icon ? 'callout' : 'rowTitle'}>{title}</AppText>
        {subtitle ? (
          <AppText variant="subtitle" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
        {value && isValueBelow ? <AppText color="secondaryText">{value}</AppText> : null}
      </View>
      {value && !isValueBelow ? (
        <AppText color="secondaryText" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
      {isPressable && trailing === undefined && (
        <Icon name="chevron-forward" size={16} color="secondaryText" />
      )}
    </>
  );
  if (!isPressable) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...touchableProps} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.cardRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.row,
    paddingHorizontal: INSETS.card,
    paddingVertical: 8,
  },
  text: { flex: 1 },
  value: { maxWidth: '50%' },
});
