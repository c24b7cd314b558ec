import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { MenuItem } from '@/components/ui/menu-item';
import { closeScreen } from '@/components/ui/navigation';
import type { PlaylistIdentity } from '@/domain/playlists/playlist';
import { useStores } from '@/hooks/use-app';

/** The menu closes after the share sheet: iOS would dismiss the share sheet along with the menu. */
export function ExportPlaylistItem(playlist: PlaylistIdentity): ReactElement {
  const { exportPlaylist } = useStores().playlistStore.getState();
  const { isPending, mutate } = useMutation({ mutationFn: exportPlaylist, networkMode: 'always' });
  return (
    <MenuItem
      icon="share-outline"
      label="Export as M3U8"
      disabled={isPending}
      onPress={() => mutate(playlist, { onSuccess: closeScreen })}
    />
  );
}
