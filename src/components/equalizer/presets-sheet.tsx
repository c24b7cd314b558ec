import { useMutation } from '@tanstack/react-query';
import { Fragment, type ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { InlineError } from '@/components/ui/inline-error';
import { closeScreen } from '@/components/ui/navigation';
import { SectionHeader } from '@/components/ui/section-header';
import { Sheet, SheetScrollView } from '@/components/ui/sheet';
import { FREE_PRESETS, PREMIUM_PRESETS } from '@/domain/equalizer/presets';
import { useStores } from '@/hooks/use-app';

import { PresetRow } from './preset-row';
import { usePresets } from './use-presets';

function ProfileImport(): ReactElement {
  const { importHeadphoneProfile } = useStores().equalizerStore.getState();
  const {
    data: result,
    isPending,
    mutate,
  } = useMutation({ mutationFn: importHeadphoneProfile, networkMode: 'always' });

  function handlePress(): void {
    // A callback that is passed to mutate is dropped if the user has closed the sheet meanwhile.
    mutate(undefined, { onSuccess: ({ outcome }) => outcome === 'imported' && closeScreen() });
  }

  return (
    <>
      {result?.outcome === 'failed' ? (
        <InlineError message={result.message} />
      ) : (
        <AppText variant="subtitle" color="secondaryText">
          Correct your headphones’ sound with the FixedBandEQ.txt that AutoEq publishes for them.
        </AppText>
      )}
      <Button
        variant="secondary"
        icon="headset-outline"
        label="Import headphone profile"
        isBusy={isPending}
        onPress={handlePress}
      />
    </>
  );
}

export function PresetsSheet(): ReactElement {
  const { ownPresets, activePresetId, isLocked, choosePreset } = usePresets();
  const sections = [
    { title: 'Yours', presets: ownPresets },
    { title: 'Built in', presets: FREE_PRESETS },
    { title: 'Premium', presets: PREMIUM_PRESETS },
  ].filter(({ presets }) => presets.length > 0);
  return (
    <Sheet title="Presets" isFullHeight footer={<ProfileImport />}>
      <SheetScrollView hasInsets={false}>
        {sections.map(({ title, presets }) => (
          <Fragment key={title}>
            <SectionHeader title={title} />
            {presets.map((preset) => (
              <PresetRow
                key={preset.id}
                preset={preset}
                isActive={preset.id === activePresetId}
                isLocked={isLocked(preset.id)}
                onPress={() => choosePreset(preset.id)}
              />
            ))}
          </Fragment>
        ))}
      </SheetScrollView>
    </Sheet>
  );
}
