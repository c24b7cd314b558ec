import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import noop from 'lodash/noop';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClockDigits } from '@/components/clock/clock-digits';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { closeScreen } from '@/components/ui/navigation';
import { OverlayScreen } from '@/components/ui/overlay-screen';
import { Touchable } from '@/components/ui/touchable';
import { SNOOZE_DURATION_MIN } from '@/domain/alarm/alarm';
import { getGreeting } from '@/domain/alarm/alarm-labels';
import { formatLocalDate } from '@/domain/clock/format-time';
import { useStores, useStoreState } from '@/hooks/use-app';
import { useBackButton } from '@/hooks/use-back-button';
import { useClock } from '@/hooks/use-clock';
import { ARTWORK_THEME } from '@/styles/colors';
import { COMPACT_FONT_SCALE, GAPS, INSETS, RADII } from '@/styles/metrics';

import { DawnBackdrop } from './dawn-backdrop';
import { RingingSource } from './ringing-source';

function RingingButtons({ hasMusic }: { hasMusic: boolean }): ReactElement {
  const { snoozeAlarm, stopAlarm, keepListening } = useStores().alarmStore.getState();
  return (
    <View style={styles.buttons}>
      <Touchable onPress={snoozeAlarm} style={styles.snooze}>
        <AppText variant="sheetTitle" color="onAccentText">
          Snooze{' '}
          <AppText variant="rowTitle" color="onAccentText">
            {SNOOZE_DURATION_MIN} min
          </AppText>
        </AppText>
      </Touchable>
      <View style={styles.secondaryButtons}>
        <Button
          variant="secondary"
          label="Stop"
          onPress={stopAlarm}
          style={styles.secondaryButton}
        />
        {hasMusic && (
          <Button
            variant="secondary"
            label="Keep listening"
            onPress={keepListening}
            style={styles.secondaryButton}
          />
        )}
      </View>
    </View>
  );
}

/** RingingPresenter opens it. It closes itself when the ringing ends, by whatever command. */
export function RingingScreen(): ReactElement {
  const sound = useStoreState('alarmStore', (state) => state.ringing?.sound);
  const isFocused = useIsFocused();
  const clock = useClock();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useBackButton(noop);

  useEffect(() => {
    if (!sound && isFocused) closeScreen();
  }, [sound, isFocused]);

  return (
    <OverlayScreen backdrop={<DawnBackdrop />}>
      <View style={styles.clock}>
        <AppText role="heading" variant="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {getGreeting(clock)}
        </AppText>
        <ClockDigits variant="alarmClock" timeMs={clock.nowMs} settings={clock} />
        <AppText variant="callout" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {formatLocalDate(clock)}
        </AppText>
        {sound && <RingingSource sound={sound} />}
      </View>
      <RingingButtons hasMusic={sound !== 'tone'} />
    </OverlayScreen>
  );
}

const styles = StyleSheet.create({
  clock: {
    height: '48%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: INSETS.screen,
  },
  buttons: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: GAPS.row,
    paddingHorizontal: INSETS.player,
    paddingBottom: GAPS.tile,
  },
  snooze: {
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
    backgroundColor: ARTWORK_THEME.colors.accentFill,
  },
  secondaryButtons: { flexDirection: 'row', gap: GAPS.row },
  secondaryButton: { flex: 1, minHeight: 60, paddingHorizontal: GAPS.row },
});
