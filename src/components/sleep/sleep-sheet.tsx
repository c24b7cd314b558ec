import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Chip } from '@/components/ui/chip';
import { triggerHaptic } from '@/components/ui/haptics';
import { Sheet, SheetScrollView } from '@/components/ui/sheet';
import { MINUTE_MS } from '@/domain/clock/durations';
import { formatLocalTime, getMinutesUntil } from '@/domain/clock/format-time';
import { useStoreState } from '@/hooks/use-app';
import { useClock } from '@/hooks/use-clock';
import { GAPS } from '@/styles/metrics';

import { DurationDial } from './duration-dial';
import { SleepOptions } from './sleep-options';

const PRESET_DURATIONS_MIN = [15, 30, 45, 60, 90];

interface DurationPresetsProps {
  selectedMin: number;
  onSelect(durationMin: number): void;
}

function DurationPresets({ selectedMin, onSelect }: DurationPresetsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Common durations" style={styles.presets}>
      {PRESET_DURATIONS_MIN.map((durationMin) => (
        <Chip
          key={durationMin}
          role="radio"
          aria-checked={durationMin === selectedMin}
          label={`${durationMin} min`}
          isSelected={durationMin === selectedMin}
          onPress={() => onSelect(durationMin)}
          style={styles.preset}
        />
      ))}
    </View>
  );
}

function getUnitLabel(remainingMin: number | null): string {
  if (remainingMin === null) return 'minutes';
  return remainingMin === 1 ? 'minute left' : 'minutes left';
}

/** The dial counts a running timer down, until the listener moves it to choose a new duration. */
export function SleepSheet(): ReactElement {
  const { enabled, endsAt, durationMin, updateSettings, startTimer, cancelTimer } = useStoreState(
    'sleepStore',
    (state) => state,
  );
  const [isEditing, setIsEditing] = useState(false);
  const clock = useClock(enabled ? 'second' : 'minute');
  const isCountingDown = endsAt !== null && !isEditing;
  const remainingMin = isCountingDown ? getMinutesUntil(endsAt, clock) : null;
  const endTime = formatLocalTime(
    isCountingDown ? endsAt : clock.nowMs + durationMin * MINUTE_MS,
    clock,
  );

  function selectDuration(selectedMin: number): void {
    setIsEditing(true);
    updateSettings({ durationMin: selectedMin });
  }

  function handleStart(): void {
    triggerHaptic();
    setIsEditing(false);
    void startTimer();
  }

  const footer = (
    <ButtonRow>
      {enabled && <Button variant="secondary" label="Turn off" onPress={cancelTimer} />}
      {!isCountingDown && (
        <Button icon="moon" label={enabled ? 'Restart' : 'Start'} onPress={handleStart} />
      )}
    </ButtonRow>
  );
  return (
    <Sheet title="Sleep timer" footer={footer}>
      <SheetScrollView>
        <View>
          <DurationDial
            durationMin={remainingMin ?? durationMin}
            unitLabel={getUnitLabel(remainingMin)}
            onChange={selectDuration}
          />
          <AppText variant="heading" isTabular style={styles.endTime}>
            {enabled && isEditing ? `Restart to end at ${endTime}` : `Ends at ${endTime}`}
          </AppText>
        </View>
        <DurationPresets selectedMin={durationMin} onSelect={selectDuration} />
        <SleepOptions />
      </SheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  endTime: { textAlign: 'center' },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: GAPS.chip, marginVertical: 6 },
  preset: { flexGrow: 1, minHeight: 40, paddingHorizontal: 6 },
});
