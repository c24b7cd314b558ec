import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CardRow } from '@/components/ui/card-row';
import { formatAlarmSummary } from '@/domain/alarm/alarm-labels';
import { useStoreState } from '@/hooks/use-app';
import { useClock } from '@/hooks/use-clock';

export function AlarmRow(): ReactElement {
  const alarm = useStoreState('alarmStore', (state) => state);
  const clock = useClock();
  return (
    <CardRow
      icon="alarm-outline"
      title="Alarm"
      value={formatAlarmSummary(alarm, clock)}
      onPress={() => router.push('/alarm')}
    />
  );
}
