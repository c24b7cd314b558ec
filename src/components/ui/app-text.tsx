import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import type { ColorName } from '@/styles/colors';
import { TEXT_STYLES, type TextVariant } from '@/styles/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives all digits one width, for values that change. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'primaryText',
  isTabular,
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      {...props}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        { color: colors[color] },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // An Arabic or Hebrew title aligns with the rest of its row.
  text: { textAlign: 'left' },
  tabular: { fontVariant: ['tabular-nums'] },
});
