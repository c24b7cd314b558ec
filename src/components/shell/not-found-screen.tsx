import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';

import { NoticeScreen } from './notice-screen';

export function NotFoundScreen(): ReactElement {
  return (
    <NoticeScreen title="Nothing here" message="That link doesn’t lead anywhere in Duskdial.">
      <Button label="Open Library" onPress={() => router.dismissTo('/')} />
    </NoticeScreen>
  );
}
