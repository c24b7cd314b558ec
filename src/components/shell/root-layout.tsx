import {
  DarkTheme,
  DefaultTheme,
  type NativeStackNavigationOptions,
  Stack,
  ThemeProvider,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { RingingPresenter } from '@/components/alarm/ringing-presenter';
import { useStoreState } from '@/hooks/use-app';
import { ThemeContext } from '@/providers/theme-context';
import { DARK_THEME, LIGHT_THEME, type Theme } from '@/styles/colors';

import { ErrorScreen } from './error-screen';
import { ToastTimer } from './toast-timer';

/** A route's group decides how it is presented: (sheets) and (overlays) cover the tabs. */
function getScreenOptions(
  routeName: string,
  isMotionReduced: boolean,
): NativeStackNavigationOptions {
  const isOverlay = routeName.startsWith('(overlays)/');
  if (!isOverlay && !routeName.startsWith('(sheets)/')) return { headerShown: false };
  return {
    headerShown: false,
    presentation: 'transparentModal',
    animation: isOverlay && !isMotionReduced ? 'slide_from_bottom' : 'fade',
    contentStyle: { backgroundColor: 'transparent' },
  };
}

function usePreferredTheme(): Theme {
  const preference = useStoreState('settingsStore', (state) => state.themePreference);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return scheme === 'light' ? LIGHT_THEME : DARK_THEME;
}

export function RootLayout(): ReactElement {
  const theme = usePreferredTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <GestureHandlerRootView>
      <ThemeContext value={theme}>
        <ThemeProvider value={theme.isDark ? DarkTheme : DefaultTheme}>
          <StatusBar style={theme.isDark ? 'light' : 'dark'} />
          <Stack
            unstable_screenErrorBoundary={ErrorScreen}
            screenOptions={({ route }) => getScreenOptions(route.name, isMotionReduced)}
          />
          <RingingPresenter />
          <ToastTimer />
        </ThemeProvider>
      </ThemeContext>
    </GestureHandlerRootView>
  );
}
