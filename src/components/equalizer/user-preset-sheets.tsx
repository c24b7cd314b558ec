import { Redirect, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import * as z from 'zod';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { MenuItem } from '@/components/ui/menu-item';
import { NameSheet } from '@/components/ui/name-sheet';
import { closeScreen } from '@/components/ui/navigation';
import { Sheet, SheetScrollView } from '@/components/ui/sheet';
import type { UserPreset } from '@/domain/equalizer/user-presets';
import { useStores } from '@/hooks/use-app';
import { useRouteParams } from '@/hooks/use-route-params';

const paramsSchema = z.object({ presetId: z.string().optional() });

/** Returns the route's preset as it was when the sheet opened, so that it outlasts a deletion. */
function useRoutePreset(): UserPreset | undefined {
  const { presetId } = useRouteParams(paramsSchema);
  const { userPresets } = useStores().equalizerStore.getState();
  const [preset] = useState(() => userPresets.find(({ id }) => id === presetId));
  return preset;
}

function closeUnlessRefused(errorMessage: string | null): string | null {
  if (errorMessage === null) closeScreen();
  return errorMessage;
}

export function SavePresetSheet(): ReactElement {
  const { savePreset } = useStores().equalizerStore.getState();
  return (
    <NameSheet
      title="Save preset"
      submitLabel="Save"
      onSubmit={(name) => closeUnlessRefused(savePreset(name))}
    />
  );
}

export function PresetMenuSheet(): ReactElement {
  const preset = useRoutePreset();
  if (!preset) return <Redirect href="/equalizer" />;
  const params = { presetId: preset.id };
  return (
    <Sheet title={preset.name} closeLabel="Cancel">
      <SheetScrollView hasInsets={false}>
        <MenuItem
          icon="pencil"
          label="Rename"
          onPress={() => router.replace({ pathname: '/rename-preset', params })}
        />
        <MenuItem
          icon="trash"
          label="Delete"
          isDestructive
          onPress={() => router.replace({ pathname: '/delete-preset', params })}
        />
      </SheetScrollView>
    </Sheet>
  );
}

export function RenamePresetSheet(): ReactElement {
  const { renamePreset } = useStores().equalizerStore.getState();
  const preset = useRoutePreset();
  if (!preset) return <Redirect href="/equalizer" />;
  return (
    <NameSheet
      title="Rename preset"
      initialName={preset.name}
      submitLabel="Save"
      onSubmit={(name) => closeUnlessRefused(renamePreset(preset.id, name))}
    />
  );
}

export function DeletePresetSheet(): ReactElement {
  const { deletePreset } = useStores().equalizerStore.getState();
  const preset = useRoutePreset();
  if (!preset) return <Redirect href="/equalizer" />;
  return (
    <ConfirmSheet
      title="Delete this preset?"
      message={`“${preset.name}” will be removed from your presets. This can’t be undone.`}
      confirmLabel="Delete preset"
      onConfirm={() => {
        deletePreset(preset.id);
        closeScreen();
      }}
    />
  );
}
