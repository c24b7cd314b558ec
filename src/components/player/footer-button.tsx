import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { createStylesHook } from '@/hooks/use-theme';
import { COMPACT_FONT_SCALE, RADII } from '@/styles/metrics';

interface FooterButtonProps extends Omit<TouchableProps, 'style'> {
  icon: IconName;
  /** The visible text. Pass `aria-label` too if it does not name the button. */
  label: string;
  isActive?: boolean;
}

export function FooterButton({
  icon,
  label,
  isActive = false,
  ...props
}: FooterButtonProps): ReactElement {
  const styles = useStyles();
  const color = isActive ? 'accentText' : 'primaryText';
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, isActive && styles.active]}>
      <Icon name={icon} size={22} color={color} />
      <AppText
        variant="caption"
        color={color}
        isTabular
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: RADII.card,
    backgroundColor: colors.cardBackground,
  },
  active: { backgroundColor: colors.accentTint, boxShadow: `inset 0 0 0 1px ${colors.accentTint}` },
}));
