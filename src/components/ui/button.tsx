import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import type { ColorName } from '@/styles/colors';
import { COMPACT_FONT_SCALE, LABEL_FONT_SCALE, RADII, SIZES } from '@/styles/metrics';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'header';

const VARIANT_COLORS: Record<ButtonVariant, { background: ColorName; content: ColorName }> = {
  primary: { background: 'accentFill', content: 'onAccentText' },
  secondary: { background: 'controlBackground', content: 'primaryText' },
  destructive: { background: 'errorFill', content: 'onErrorText' },
  header: { background: 'headerControlBackground', content: 'accentText' },
};

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = variant === 'header',
  isBusy = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      {...props}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        variant === 'header' && { borderWidth: 1, borderColor: colors.cardBorder },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} size={isCompact ? 18 : 20} color={content} />}
      <AppText
        variant={isCompact ? 'label' : 'button'}
        color={content}
        maxFontSizeMultiplier={variant === 'header' ? COMPACT_FONT_SCALE : LABEL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    borderRadius: RADII.capsule,
  },
  compact: { minHeight: SIZES.touchTarget, gap: 4, paddingHorizontal: 14 },
  label: { flexShrink: 1, paddingVertical: 6, textAlign: 'center' },
});
