import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { FooterButton } from '@/components/player/footer-button';
import { getNextRingTime } from '@/domain/alarm/fire-times';
import { formatLocalTime } from '@/domain/clock/format-time';
import { useStores, useStoreState } from '@/hooks/use-app';
import { useClock } from '@/hooks/use-clock';

export function AlarmButton(): ReactElement {
  const { toggleAlarm } = useStores().alarmStore.getState();
  const ringAt = useStoreState('alarmStore', getNextRingTime);
  const clock = useClock();
  const isOn = ringAt !== null;
  const label = isOn ? formatLocalTime(ringAt, clock) : 'Alarm';
  return (
    <FooterButton
      icon={isOn ? 'alarm' : 'alarm-outline'}
      label={label}
      aria-label={isOn ? `Alarm on, ${label}` : 'Alarm off'}
      isActive={isOn}
      onPress={() => router.push('/alarm')}
      longPressAction={{ label: isOn ? 'Turn off' : 'Turn on', onPress: toggleAlarm }}
    />
  );
}
