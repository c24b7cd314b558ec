import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStores, useStoreState } from '@/hooks/use-app';
import { createStylesHook, useTheme } from '@/hooks/use-theme';
import { ThemeContext } from '@/providers/theme-context';
import type { Toast } from '@/stores/toast/toast-store';
import { DARK_THEME, LIGHT_THEME } from '@/styles/colors';
import { INSETS, LABEL_FONT_SCALE, RADII, SIZES } from '@/styles/metrics';

import { AppText } from './app-text';
import { Icon } from './icon';
import { TextButton } from './text-button';

function ToastCapsule({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const { dismissToast } = useStores().toastStore.getState();
  const { message, tone, action } = toast;
  const isError = tone === 'error';

  function handleActionPress(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <View role="status" style={[styles.capsule, !action && styles.passThrough]}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        size={22}
        color={isError ? 'errorText' : 'successText'}
      />
      <AppText variant="label" maxFontSizeMultiplier={LABEL_FONT_SCALE} style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton isCompact label={action.label} onPress={handleActionPress} />}
    </View>
  );
}

/** A native modal covers everything beneath it, so each root screen renders its own host. */
export function ToastHost({ bottomOffset }: { bottomOffset: number }): ReactElement | null {
  const styles = useStyles();
  const toast = useStoreState('toastStore', (state) => state.toast);
  const isFocused = useIsFocused();
  const oppositeTheme = useTheme().isDark ? LIGHT_THEME : DARK_THEME;
  if (!toast || !isFocused) return null;
  return (
    <View style={[styles.host, { bottom: bottomOffset }]}>
      <ThemeContext value={oppositeTheme}>
        <ToastCapsule key={toast.id} toast={toast} />
      </ThemeContext>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  host: {
    position: 'absolute',
    left: INSETS.screen,
    right: INSETS.screen,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  capsule: {
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    paddingRight: 18,
    borderRadius: RADII.card,
    backgroundColor: colors.fieldBackground,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  passThrough: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: 10 },
}));
