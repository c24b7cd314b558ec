import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClockDigits } from '@/components/clock/clock-digits';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { closeScreen } from '@/components/ui/navigation';
import { OverlayScreen } from '@/components/ui/overlay-screen';
import { getNextRingTime } from '@/domain/alarm/fire-times';
import { formatLocalDate } from '@/domain/clock/format-time';
import { getTimeOfDay } from '@/domain/clock/time-of-day';
import { useStoreState } from '@/hooks/use-app';
import { useClock } from '@/hooks/use-clock';
import { COMPACT_FONT_SCALE, GAPS, INSETS } from '@/styles/metrics';
import { BEDSIDE_THEME } from '@/styles/night';

import { BedsidePlayer } from './bedside-player';
import { BedsideTimers } from './bedside-timers';
import { MinuteRing, RING_SIZE } from './minute-ring';

export function BedsideScreen(): ReactElement {
  const isSleepTimerOn = useStoreState('sleepStore', (state) => state.enabled);
  const hasAlarm = useStoreState('alarmStore', getNextRingTime) !== null;
  const clock = useClock(isSleepTimerOn ? 'second' : 'minute');
  const isFocused = useIsFocused();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <OverlayScreen theme={BEDSIDE_THEME} isDismissible>
      <StatusBar style="light" hidden={isFocused} />
      <IconButton
        variant="filled"
        icon="close"
        label="Close the bedside clock"
        onPress={closeScreen}
        style={styles.close}
      />
      <View style={styles.content}>
        <View style={styles.clock}>
          <MinuteRing minute={getTimeOfDay(clock.nowMs, clock.timeZone).minute} />
          <Icon name="moon" size={22} color="secondaryText" />
          <ClockDigits variant="bedsideClock" timeMs={clock.nowMs} settings={clock} />
          <AppText variant="callout" color="secondaryText" allowFontScaling={false}>
            {formatLocalDate(clock)}
          </AppText>
        </View>
        <BedsideTimers clock={clock} />
      </View>
      <View style={styles.footer}>
        <BedsidePlayer />
        <AppText
          variant="subtitle"
          color="secondaryText"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.note}
        >
          {hasAlarm
            ? 'Keep Duskdial open so the alarm can ring'
            : 'The screen stays on until you close the clock'}
        </AppText>
      </View>
    </OverlayScreen>
  );
}

const styles = StyleSheet.create({
  close: { alignSelf: 'flex-end', marginTop: GAPS.chip, marginRight: INSETS.screen },
  content: { flex: 1, justifyContent: 'space-evenly', gap: GAPS.row, paddingBottom: INSETS.screen },
  clock: {
    flexShrink: 1,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginHorizontal: GAPS.row,
  },
  footer: { gap: GAPS.row, paddingHorizontal: INSETS.screen, paddingBottom: 2 },
  note: { textAlign: 'center' },
});
