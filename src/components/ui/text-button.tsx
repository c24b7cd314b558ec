import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '@/styles/metrics';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface TextButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  isCompact?: boolean;
}

export function TextButton({
  label,
  icon,
  isCompact,
  style,
  ...props
}: TextButtonProps): ReactElement {
  return (
    <Touchable hitSlop={8} {...props} style={[styles.button, style]}>
      {icon && <Icon name={icon} size={18} color="accentText" />}
      <AppText variant={isCompact ? 'label' : 'rowTitle'} color="accentText">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
});
