import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CardRow } from '@/components/ui/card-row';

export function AboutRow(): ReactElement {
  return (
    <CardRow
      icon="information-circle-outline"
      title="About"
      value={Constants.expoConfig?.version}
      onPress={() => router.push('/settings/about')}
    />
  );
}
