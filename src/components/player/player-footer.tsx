import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlarmButton } from '@/components/alarm/alarm-button';
import { SleepButton } from '@/components/sleep/sleep-button';
import { GAPS } from '@/styles/metrics';

import { FooterButton } from './footer-button';

export function PlayerFooter(): ReactElement {
  return (
    <View style={styles.footer}>
      <SleepButton />
      <AlarmButton />
      <FooterButton
        icon="options-outline"
        label="EQ"
        aria-label="Equalizer"
        onPress={() => router.push('/equalizer')}
      />
      <FooterButton icon="list" label="Queue" onPress={() => router.push('/queue')} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: GAPS.chip },
});
