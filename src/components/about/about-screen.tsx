import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RowCard } from '@/components/ui/card';
import { CardRow, type CardRowProps } from '@/components/ui/card-row';
import { SunIllustration } from '@/components/ui/sun-illustration';
import { TabScreen, TabScrollView } from '@/components/ui/tab-screen';
import { GAPS, INSETS } from '@/styles/metrics';

const CREDITS: CardRowProps[] = [
  { icon: 'radio-outline', title: 'Stations', subtitle: 'Radio Browser, in the public domain' },
  {
    icon: 'pulse-outline',
    title: 'Audio',
    subtitle:
      'FFmpeg under the LGPL 2.1, Opus and Vorbis from Xiph.Org, miniaudio, and the Monkey’s Audio format by Matthew T. Ashland',
  },
];

export function AboutScreen(): ReactElement {
  return (
    <TabScreen title="About" hasBackButton>
      <TabScrollView contentStyle={styles.content}>
        <View style={styles.emblem}>
          <SunIllustration scale={0.7} />
          <AppText variant="title">Duskdial</AppText>
          <AppText color="secondaryText">Version {Constants.expoConfig?.version}</AppText>
        </View>
        <RowCard>
          <CardRow
            icon="lock-closed-outline"
            title="Privacy"
            subtitle="No analytics and no ad network. Your music leaves this phone only when you upload it."
          />
        </RowCard>
        <RowCard>
          {CREDITS.map((credit) => (
            <CardRow key={credit.title} {...credit} />
          ))}
          <CardRow
            icon="document-text-outline"
            title="Licences"
            onPress={() => router.push('/settings/licences')}
          />
        </RowCard>
      </TabScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: GAPS.row, paddingHorizontal: INSETS.screen },
  emblem: { alignItems: 'center', gap: 4, marginBottom: GAPS.row },
});
