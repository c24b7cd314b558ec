import type { TitledListReference } from '@/domain/library/list-reference';
import type { PositionedItem } from '@/domain/ordered-list';

export interface PlaylistIdentity {
  id: string;
  name: string;
}

export interface Playlist extends PlaylistIdentity {
  createdAt: number;
  updatedAt: number;
}

export interface PlaylistItem extends PositionedItem {
  playlistId: string;
  trackId: string;
}

/** What a list shows of a user's playlist or a built-in one. */
export interface PlaylistSummary extends PlaylistIdentity {
  trackCount: number;
  durationMs: number;
  /** Up to four distinct covers. */
  artworkPaths: string[];
}

export const BUILT_IN_PLAYLIST_IDS = ['favourites', 'recentlyAdded', 'mostPlayed'] as const;

export type BuiltInPlaylistId = (typeof BUILT_IN_PLAYLIST_IDS)[number];

export const BUILT_IN_PLAYLIST_NAMES: Record<BuiltInPlaylistId, string> = {
  favourites: 'Favourites',
  recentlyAdded: 'Recently added',
  mostPlayed: 'Most played',
};

export function isBuiltInPlaylistId(playlistId: string): playlistId is BuiltInPlaylistId {
  return BUILT_IN_PLAYLIST_IDS.some((id) => id === playlistId);
}

export function createPlaylistReference({ id, name }: PlaylistIdentity): TitledListReference {
  return { kind: 'playlist', id, title: name };
}
