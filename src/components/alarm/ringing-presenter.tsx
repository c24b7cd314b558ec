import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useStoreState } from '@/hooks/use-app';

const RINGING_PATH = '/alarm-ringing';

/** Keeps the ringing screen on top while the alarm rings, also over a screen that opens later. */
export function RingingPresenter(): null {
  const isRinging = useStoreState('alarmStore', (state) => state.ringing !== null);
  const isPresented = usePathname() === RINGING_PATH;

  useEffect(() => {
    if (!isRinging || isPresented) return;
    Keyboard.dismiss();
    router.push(RINGING_PATH);
  }, [isRinging, isPresented]);

  return null;
}
