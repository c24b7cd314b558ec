import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CardRow } from '@/components/ui/card-row';

import { useRemainingMinutes } from './use-remaining-minutes';

export function SleepRow(): ReactElement {
  const remainingMin = useRemainingMinutes();
  return (
    <CardRow
      icon="moon-outline"
      title="Sleep timer"
      value={remainingMin === null ? 'Off' : `${remainingMin} min left`}
      onPress={() => router.push('/sleep')}
    />
  );
}
