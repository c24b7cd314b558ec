import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useStores } from '@/hooks/use-app';

const SETTING_NAME = Platform.OS === 'ios' ? 'Media & Apple Music' : 'music and audio';

export function PermissionPrompt({ onAnswer }: { onAnswer(): void }): ReactElement {
  const { requestPermission } = useStores().deviceLibraryStore.getState();
  return (
    <EmptyState
      graphic="phone-portrait-outline"
      title="Play your phone’s music"
      message="Duskdial can play the songs already on this phone. It never changes or deletes them."
    >
      <Button label="Allow access" onPress={() => void requestPermission().then(onAnswer)} />
    </EmptyState>
  );
}

export function PermissionDenied(): ReactElement {
  const { showError } = useStores().toastStore.getState();

  function openSystemSettings(): void {
    openSettings().catch(() => showError('Open Settings on your phone and choose Duskdial.'));
  }

  return (
    <EmptyState
      graphic="lock-closed-outline"
      tone="neutral"
      title="Music access is off"
      message={`To play the songs on this phone, allow Duskdial to use ${SETTING_NAME} in Settings.`}
    >
      <Button icon="settings-outline" label="Open Settings" onPress={openSystemSettings} />
    </EmptyState>
  );
}
