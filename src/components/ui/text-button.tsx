import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LABEL_FONT_SCALE, SIZES } from '@/styles/metrics';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

const HIT_SLOP = { left: 10, right: 10 };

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
    <Touchable hitSlop={HIT_SLOP} {...props} style={[styles.button, style]}>
      {icon && <Icon name={icon} size={18} color="accentText" />}
      <AppText
        variant={isCompact ? 'label' : 'rowTitle'}
        color="accentText"
        maxFontSizeMultiplier={LABEL_FONT_SCALE}
      >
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
