import { LinearGradient } from 'expo-linear-gradient';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoticePresenter } from '@/components/notices/notice-presenter';
import { PlaybackBar } from '@/components/player/playback-bar';
import { ToastHost } from '@/components/ui/toast-host';
import { useBarLayout } from '@/hooks/use-bar-layout';
import { useTheme } from '@/hooks/use-theme';
import { GAPS, INSETS } from '@/styles/metrics';

import { TabBar, TABS } from './tab-bar';

function BottomBars(props: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const { bottomOffset, contentPadding } = useBarLayout();
  return (
    <>
      <LinearGradient
        colors={[colors.screenBackgroundClear, colors.screenBackground]}
        locations={[0, 0.4]}
        style={[styles.fade, { height: contentPadding }]}
      />
      <View style={[styles.bars, { bottom: bottomOffset }]}>
        <PlaybackBar />
        <TabBar {...props} />
      </View>
      <NoticePresenter />
      <ToastHost bottomOffset={contentPadding - 6} />
    </>
  );
}

export function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <BottomBars {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bars: { position: 'absolute', left: INSETS.bar, right: INSETS.bar, gap: GAPS.chip },
});
