import type { ReactElement } from 'react';

import { CardRow } from '@/components/ui/card-row';
import type { ChoiceOption } from '@/components/ui/chip-group';
import { SegmentedControl } from '@/components/ui/segmented-control';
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
    <CardRow
      icon="contrast"
      title="Theme"
      trailing={
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          selectedValue={themePreference}
          onSelect={(value) => updateSettings({ themePreference: value })}
        />
      }
    />
  );
}
