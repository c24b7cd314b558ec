import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MenuItem } from '@/components/ui/menu-item';
import { isBuiltInPlaylistId } from '@/domain/playlists/playlist';

export function PlaylistMenuItems({ playlistId }: { playlistId: string }): ReactElement | null {
  if (isBuiltInPlaylistId(playlistId)) return null;
  const params = { playlistId };
  return (
    <>
      <MenuItem
        icon="pencil"
        label="Rename"
        onPress={() => router.replace({ pathname: '/rename-playlist', params })}
      />
      <MenuItem
        icon="trash"
        label="Delete"
        isDestructive
        onPress={() => router.replace({ pathname: '/delete-playlist', params })}
      />
    </>
  );
}
