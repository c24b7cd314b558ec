import type { ReactElement } from 'react';

import type { ChoiceOption } from '@/components/ui/chip-group';
import { SegmentedRow } from '@/components/ui/segmented-row';
import { useStoreState } from '@/hooks/use-app';
import type { Settings } from '@/stores/settings/settings-store';

const THEME_OPTIONS: ChoiceOption<Settings['themePreference']>[] = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'Auto' },
];

export function ThemeRow(): ReactElement {
  const { themePreference, updateSettings } = useStoreState('settingsStore', (state) => state);
  return (
    <SegmentedRow
      icon="contrast"
      label="Theme"
      options={THEME_OPTIONS}
      selectedValue={themePreference}
      onSelect={(value) => updateSettings({ themePreference: value })}
    />
  );
}
