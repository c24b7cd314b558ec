import type { ReactElement } from 'react';

import { createStylesHook } from '@/hooks/use-theme';
import type { ColorName } from '@/styles/colors';
import { RADII, SIZES } from '@/styles/metrics';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

export interface ChipProps extends TouchableProps {
  label: string;
  isSelected?: boolean;
  icon?: IconName;
  iconColor?: ColorName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  isSelected = false,
  icon,
  iconColor,
  trailingIcon,
  style,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onAccentText' : 'primaryText';
  return (
    <Touchable
      aria-label={label}
      hitSlop={4}
      {...props}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={14} color={iconColor ?? color} />}
      <AppText variant="chip" color={color} numberOfLines={1}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    minHeight: SIZES.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 13,
    paddingVertical: 4,
    borderRadius: RADII.capsule,
    backgroundColor: colors.controlBackground,
  },
  selected: { backgroundColor: colors.accentFill },
}));
