import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AboutRow } from '@/components/about/about-row';
import { AccountCard } from '@/components/account/account-card';
import { DeleteAccountCard } from '@/components/account/delete-account-card';
import { AlarmRow } from '@/components/alarm/alarm-row';
import { BackupCard } from '@/components/backup/backup-card';
import { ClearCacheRow } from '@/components/cloud/clear-cache-row';
import { EqualizerRow } from '@/components/equalizer/equalizer-row';
import { PremiumCard } from '@/components/premium/premium-card';
import { SleepRow } from '@/components/sleep/sleep-row';
import { RowCard } from '@/components/ui/card';
import { TabScreen, TabScrollView } from '@/components/ui/tab-screen';
import { useTheme } from '@/hooks/use-theme';
import { GAPS, INSETS } from '@/styles/metrics';

import { ReplayGainRow } from './replay-gain-row';
import { ThemeRow } from './theme-row';
import { CrossfadeRow, GaplessRow } from './transition-rows';

export function SettingsScreen(): ReactElement {
  const { isDark, colors } = useTheme();
  return (
    <TabScreen title="Settings" style={!isDark && { backgroundColor: colors.sheetBackground }}>
      <TabScrollView contentStyle={styles.content}>
        <AccountCard />
        <PremiumCard />
        <RowCard>
          <GaplessRow />
          <CrossfadeRow />
          <ReplayGainRow />
          <EqualizerRow />
        </RowCard>
        <RowCard>
          <SleepRow />
          <AlarmRow />
        </RowCard>
        <RowCard>
          <ThemeRow />
          <ClearCacheRow />
          <AboutRow />
        </RowCard>
        <BackupCard />
        <DeleteAccountCard />
      </TabScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: GAPS.row, paddingHorizontal: INSETS.screen, paddingTop: 6 },
});
