import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { RowCard } from '@/components/ui/card';
import { CardRow } from '@/components/ui/card-row';
import { useStores } from '@/hooks/use-app';
import { useTheme } from '@/hooks/use-theme';

export function BackupCard(): ReactElement {
  const { colors } = useTheme();
  const { exportBackup } = useStores().backupStore.getState();
  const { isPending, mutate } = useMutation({ mutationFn: exportBackup, networkMode: 'always' });
  return (
    <RowCard>
      <CardRow
        icon="share-outline"
        title="Export backup"
        subtitle="Playlists, favourites and settings, without the music itself"
        trailing={isPending ? <ActivityIndicator aria-hidden color={colors.accentFill} /> : null}
        aria-busy={isPending}
        disabled={isPending}
        onPress={() => mutate()}
      />
      <CardRow
        icon="download-outline"
        title="Restore backup"
        onPress={() => router.push('/restore-backup')}
      />
    </RowCard>
  );
}
