import type { ReactElement } from 'react';

import { RowCard } from '@/components/ui/card';
import { CardRow } from '@/components/ui/card-row';
import { InlineError } from '@/components/ui/inline-error';
import { Sheet, SheetScrollView } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextButton } from '@/components/ui/text-button';
import { formatMissedAlarm, formatNextRing, formatSnooze } from '@/domain/alarm/alarm-labels';
import { parseTimeOfDay, serializeTimeOfDay } from '@/domain/clock/time-of-day';
import { useStoreState } from '@/hooks/use-app';
import { useClock } from '@/hooks/use-clock';

import { DayPicker } from './day-picker';
import { ReadinessCard } from './readiness-card';
import { SoundCard } from './sound-card';
import { TimeWheels } from './time-wheels';

/** Changing the time or the days turns the alarm on, so that a set alarm is never left off by mistake. */
export function AlarmSheet(): ReactElement {
  const alarm = useStoreState('alarmStore', (state) => state);
  const { enabled, nextFireAt, snoozedUntil, missedAt, updateSchedule, stopAlarm } = alarm;
  const clock = useClock();
  return (
    <Sheet title="Alarm">
      <SheetScrollView>
        {missedAt !== null && <InlineError message={formatMissedAlarm(missedAt, clock)} />}
        <RowCard>
          <SwitchRow
            title={enabled ? 'Alarm on' : 'Alarm off'}
            subtitle={
              nextFireAt === null
                ? 'Set a time to turn it on'
                : formatNextRing(nextFireAt, alarm.days, clock)
            }
            isOn={enabled}
            onChange={(isOn) => updateSchedule({ enabled: isOn })}
          />
          {snoozedUntil !== null && (
            <CardRow
              icon="alarm-outline"
              title={formatSnooze(snoozedUntil, clock)}
              trailing={
                <TextButton
                  isCompact
                  label="Stop"
                  aria-label="Stop the snooze"
                  onPress={stopAlarm}
                />
              }
            />
          )}
        </RowCard>
        <TimeWheels
          time={parseTimeOfDay(alarm.time)}
          settings={clock}
          onChange={(time) => updateSchedule({ enabled: true, time: serializeTimeOfDay(time) })}
        />
        <DayPicker days={alarm.days} onChange={(days) => updateSchedule({ enabled: true, days })} />
        <SoundCard />
        <ReadinessCard />
      </SheetScrollView>
    </Sheet>
  );
}
