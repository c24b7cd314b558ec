import type { ReactElement } from 'react';

import { SliderRow } from '@/components/ui/slider-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { MAX_CROSSFADE_SEC } from '@/domain/playback/transition';
import { useStoreState } from '@/hooks/use-app';

const ALBUM_NOTE =
  'With gapless on, songs that follow each other on an album are joined, not crossfaded.';

export function GaplessRow(): ReactElement {
  const { gapless, updateSettings } = useStoreState('settingsStore', (state) => state);
  return (
    <SwitchRow
      icon="infinite-outline"
      title="Gapless playback"
      isOn={gapless}
      onChange={(isOn) => updateSettings({ gapless: isOn })}
    />
  );
}

export function CrossfadeRow(): ReactElement {
  const { gapless, crossfadeSec, updateSettings } = useStoreState(
    'settingsStore',
    (state) => state,
  );
  return (
    <SliderRow
      icon="swap-horizontal-outline"
      title="Crossfade"
      note={gapless && crossfadeSec > 0 ? ALBUM_NOTE : undefined}
      minimum={0}
      maximum={MAX_CROSSFADE_SEC}
      step={1}
      value={crossfadeSec}
      formatValue={(seconds) => `${seconds} s`}
      onChange={(seconds) => updateSettings({ crossfadeSec: seconds })}
    />
  );
}
