import type { IconName } from '@/components/ui/icon';
import { type BuiltInPlaylistId, isBuiltInPlaylistId } from '@/domain/playlists/playlist';
import type { TILE_GRADIENTS } from '@/styles/gradients';

interface PlaylistAppearance {
  icon: IconName;
  gradient: keyof typeof TILE_GRADIENTS;
  emptyMessage: string;
}

const BUILT_IN_APPEARANCES: Record<BuiltInPlaylistId, PlaylistAppearance> = {
  favourites: {
    icon: 'heart',
    gradient: 'rose',
    emptyMessage: 'Choose “Add to Favourites” in a song’s menu.',
  },
  recentlyAdded: {
    icon: 'time',
    gradient: 'teal',
    emptyMessage: 'The songs you added last appear here.',
  },
  mostPlayed: {
    icon: 'flame',
    gradient: 'orange',
    emptyMessage: 'The songs you play most appear here.',
  },
};

const USER_APPEARANCE: PlaylistAppearance = {
  icon: 'musical-notes',
  gradient: 'violet',
  emptyMessage: 'Add songs from the menu of any song, album or folder.',
};

export function getPlaylistAppearance(playlistId: string): PlaylistAppearance {
  return isBuiltInPlaylistId(playlistId) ? BUILT_IN_APPEARANCES[playlistId] : USER_APPEARANCE;
}
