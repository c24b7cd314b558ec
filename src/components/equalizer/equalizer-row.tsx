import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CardRow } from '@/components/ui/card-row';
import { useStoreState } from '@/hooks/use-app';
import { getActivePresetName } from '@/stores/equalizer/equalizer-state';

/** The Settings row that opens the equalizer. */
export function EqualizerRow(): ReactElement {
  const summary = useStoreState('equalizerStore', (state) =>
    state.enabled ? getActivePresetName(state) : 'Off',
  );
  return (
    <CardRow
      icon="options-outline"
      title="Equalizer"
      value={summary}
      onPress={() => router.push('/equalizer')}
    />
  );
}
