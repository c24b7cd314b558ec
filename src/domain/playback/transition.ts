import { bypassesEffects, type Media } from '@/domain/media';
import { getIdentityKey } from '@/domain/text/normalize';
import type { Track } from '@/domain/track';

export const MAX_CROSSFADE_SEC = 10;

export interface TransitionSettings {
  gapless: boolean;
  crossfadeSec: number;
}

/** How a preloaded track follows the current one. `sequential` starts it on the end event. */
export type Transition =
  { kind: 'sequential' } | { kind: 'gapless' } | { kind: 'crossfade'; durationSec: number };

function isSameAlbum(track: Track, nextTrack: Track): boolean {
  if (!track.album || getIdentityKey(track.album) !== getIdentityKey(nextTrack.album)) return false;
  const artistKey = getIdentityKey(track.albumArtist || track.artist);
  const nextArtistKey = getIdentityKey(nextTrack.albumArtist || nextTrack.artist);
  return artistKey === nextArtistKey || track.folder === nextTrack.folder;
}

function areConsecutiveAlbumTracks(track: Track, nextTrack: Track): boolean {
  if (!isSameAlbum(track, nextTrack) || track.trackNumber === null) return false;
  const discOffset = (nextTrack.discNumber ?? 1) - (track.discNumber ?? 1);
  if (discOffset === 0) return nextTrack.trackNumber === track.trackNumber + 1;
  return discOffset === 1 && nextTrack.trackNumber === 1;
}

/** Returns null if `next` must not be opened before `current` has ended. */
export function chooseTransition(
  current: Media,
  next: Media,
  { gapless, crossfadeSec }: TransitionSettings,
): Transition | null {
  if (current.kind !== 'track' || next.kind !== 'track') return null;
  if (bypassesEffects(current) || bypassesEffects(next)) return null;

  const isJoined = gapless && areConsecutiveAlbumTracks(current.track, next.track);
  // A track fades for at most half its length, so that its fade-in and fade-out never overlap.
  const shorterDurationSec = Math.min(current.track.durationMs, next.track.durationMs) / 1000;
  const durationSec = Math.min(crossfadeSec, shorterDurationSec / 2);
  if (durationSec > 0 && !isJoined) return { kind: 'crossfade', durationSec };

  const hasExactLength = current.track.sampleCount !== null;
  return gapless && hasExactLength ? { kind: 'gapless' } : { kind: 'sequential' };
}

export function getExactDurationSec({ sampleCount, sampleRate, durationMs }: Track): number {
  return sampleCount !== null && sampleRate !== null ? sampleCount / sampleRate : durationMs / 1000;
}
