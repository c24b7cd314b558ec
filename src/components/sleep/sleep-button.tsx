import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { FooterButton } from '@/components/player/footer-button';
import { useStores } from '@/hooks/use-app';

import { useRemainingMinutes } from './use-remaining-minutes';

export function SleepButton(): ReactElement {
  const { toggleTimer } = useStores().sleepStore.getState();
  const remainingMin = useRemainingMinutes();
  const isOn = remainingMin !== null;
  return (
    <FooterButton
      icon={isOn ? 'moon' : 'moon-outline'}
      label={isOn ? `${remainingMin} min` : 'Sleep'}
      aria-label={isOn ? `Sleep timer on, ${remainingMin} min left` : 'Sleep timer off'}
      isActive={isOn}
      onPress={() => router.push('/sleep')}
      longPressAction={{ label: isOn ? 'Turn off' : 'Turn on', onPress: () => void toggleTimer() }}
    />
  );
}
