import type { ReactElement } from 'react';

import { createStylesHook } from '@/hooks/use-theme';
import type { ColorName } from '@/styles/colors';
import { RADII, SIZES } from '@/styles/metrics';

import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

export interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  iconSize?: number;
  color?: ColorName;
  variant?: 'plain' | 'filled' | 'header';
}

export function IconButton({
  icon,
  label,
  iconSize = 22,
  color,
  variant = 'plain',
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, styles[variant], style]}>
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
  },
  plain: {},
  filled: { backgroundColor: colors.controlBackground },
  header: {
    backgroundColor: colors.headerControlBackground,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
}));
