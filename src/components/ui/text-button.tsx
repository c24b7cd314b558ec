import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '@/styles/metrics';

import { AppText } from './app-text';
import { Touchable, type TouchableProps } from './touchable';

interface TextButtonProps extends TouchableProps {
  label: string;
  isCompact?: boolean;
}

export function TextButton({ label, isCompact, style, ...props }: TextButtonProps): ReactElement {
  return (
    <Touchable hitSlop={8} {...props} style={[styles.button, style]}>
      <AppText variant={isCompact ? 'label' : 'rowTitle'} color="accentText">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
