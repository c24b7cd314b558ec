import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/use-theme';
import type { ColorName } from '@/styles/colors';
import { GAPS, INSETS, RADII, SIZES } from '@/styles/metrics';

import { AppText } from './app-text';
import { Touchable, type TouchableProps } from './touchable';

export interface ListRowProps extends Omit<TouchableProps, 'style'> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  leading?: ReactNode;
  /** Content at the end of the pressable area, such as a duration or a chevron. */
  detail?: ReactNode;
  /** A control beside the pressable area, so that a screen reader reaches it separately. */
  trailing?: ReactNode;
  /** Marks the row that is playing. */
  isHighlighted?: boolean;
  /** Continues long text on further lines instead of truncating it. */
  isMultiline?: boolean;
}

export function ListRow({
  title,
  subtitle,
  isHighlighted = false,
  isMultiline = false,
  titleColor = isHighlighted ? 'accentText' : 'primaryText',
  subtitleColor = 'secondaryText',
  leading,
  detail,
  trailing,
  ...touchableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const contentStyle = [styles.content, !trailing && styles.contentWithoutTrailing];
  const lineCount = isMultiline ? undefined : 1;
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="rowTitle" color={titleColor} numberOfLines={lineCount}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="subtitle"
            color={subtitleColor}
            numberOfLines={touchableProps.onPress ? lineCount : undefined}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {detail}
    </>
  );
  return (
    <View style={[styles.row, isHighlighted && styles.highlighted]}>
      {touchableProps.onPress ? (
        <Touchable {...touchableProps} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: INSETS.highlight,
    borderRadius: RADII.field,
  },
  highlighted: { backgroundColor: colors.accentTint },
  content: {
    flex: 1,
    minHeight: SIZES.rowArtwork,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.row,
    paddingLeft: INSETS.screen - INSETS.highlight,
    paddingVertical: 7,
  },
  contentWithoutTrailing: { paddingRight: INSETS.screen - INSETS.highlight },
  text: { flex: 1, gap: 1 },
}));
