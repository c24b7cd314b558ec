import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { TabScreen, TabScrollView } from '@/components/ui/tab-screen';

export function PlaylistsScreen(): ReactElement {
  return (
    <TabScreen title="Playlists">
      <TabScrollView>
        <EmptyState
          graphic="musical-notes-outline"
          title="No playlists yet"
          message="Playlists that you make appear here."
        />
      </TabScrollView>
    </TabScreen>
  );
}
