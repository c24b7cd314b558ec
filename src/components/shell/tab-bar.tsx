import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { createStylesHook } from '@/hooks/use-theme';
import { COMPACT_FONT_SCALE, RADII, SIZES } from '@/styles/metrics';

import { FloatingBar } from './floating-bar';

export const TABS = [
  { routeName: '(library)', label: 'Library', icon: 'albums' },
  { routeName: 'radio', label: 'Radio', icon: 'radio' },
  { routeName: 'playlists', label: 'Playlists', icon: 'musical-notes' },
  { routeName: 'settings', label: 'Settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();

  function selectTab(routeName: string, isSelected: boolean): void {
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    // The selected tab's stack responds to this event by returning to its first screen.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (!isSelected) navigation.navigate(routeName);
  }

  return (
    <FloatingBar role="tablist" style={styles.bar}>
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'accentText' : 'secondaryText';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => selectTab(routeName, isSelected)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
            <AppText variant="micro" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </FloatingBar>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { height: SIZES.tabBar, padding: 4 },
  tab: {
    flex: 1,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.capsule,
  },
  selectedTab: { backgroundColor: colors.accentTint },
}));
