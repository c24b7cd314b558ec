import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import type { Track } from '@/domain/track';

interface TrackMenuButtonProps {
  track: Pick<Track, 'id' | 'title'>;
  /** The playlist that the row is in, from which the menu can remove the track. */
  playlistId?: string;
}

export function TrackMenuButton({ track, playlistId }: TrackMenuButtonProps): ReactElement {
  return (
    <IconButton
      icon="ellipsis-horizontal"
      iconSize={18}
      color="secondaryText"
      label={`More options for ${track.title}`}
      onPress={() =>
        router.push({ pathname: '/track-menu', params: { trackId: track.id, playlistId } })
      }
    />
  );
}
