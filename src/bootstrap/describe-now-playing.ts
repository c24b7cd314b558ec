import { getMediaDurationMs, getMediaSubtitle, getMediaTitle, type Media } from '@/domain/media';
import { getPreviousIndex } from '@/domain/queue/queue';
import { isHttpUrl } from '@/domain/radio/stream-url';
import type { FileStorage } from '@/services/files/file-storage';
import type { NowPlaying } from '@/services/media-session/media-session';
import type { AppStores } from '@/stores/app-stores';
import { hasNextItem, isPlaybackActive, type PlayerState } from '@/stores/player/player-state';
import type { StoreContext } from '@/stores/store-context';

const EMPTY_NOW_PLAYING: NowPlaying = {
  title: '',
  subtitle: '',
  album: '',
  artworkUri: null,
  durationMs: 0,
  positionMs: 0,
  isPlaying: false,
  canSkipToNext: false,
  canSkipToPrevious: false,
};

function getArtworkUri(fileStorage: FileStorage, media: Media): string | null {
  if (media.kind === 'station') {
    return isHttpUrl(media.station.favicon) ? media.station.favicon : null;
  }
  return media.track.artworkPath && fileStorage.getUri(media.track.artworkPath);
}

function describePlayback(
  fileStorage: FileStorage,
  state: PlayerState,
  positionMs: number,
): NowPlaying | null {
  const media = state.currentMedia;
  if (!media) return null;
  const isTrack = media.kind === 'track';
  return {
    title: getMediaTitle(media),
    subtitle: getMediaSubtitle(media, state.streamTitle),
    album: isTrack ? media.track.album : '',
    artworkUri: getArtworkUri(fileStorage, media),
    durationMs: getMediaDurationMs(media),
    positionMs: isTrack ? positionMs : 0,
    isPlaying: isPlaybackActive(state),
    canSkipToNext: hasNextItem(state),
    canSkipToPrevious: isTrack || getPreviousIndex(state, state.repeat) !== null,
  };
}

/** Never null, because Android's foreground service has to keep the app alive for the alarm. */
function describeAlarm(playback: NowPlaying | null, text: string, isRinging: boolean): NowPlaying {
  if (!playback) return { ...EMPTY_NOW_PLAYING, title: text, isPlaying: isRinging };
  return playback.isPlaying && !isRinging ? playback : { ...playback, subtitle: text };
}

/** Returns what the lock screen should show, or null if it should show nothing. */
export function describeNowPlaying(
  { fileStorage }: StoreContext,
  { alarmStore, playerStore, positionStore }: AppStores,
  isPlayerVisible: boolean,
): NowPlaying | null {
  const { lockScreenText, ringing } = alarmStore.getState();
  const playback = isPlayerVisible
    ? describePlayback(fileStorage, playerStore.getState(), positionStore.getState().positionMs)
    : null;
  return lockScreenText === null
    ? playback
    : describeAlarm(playback, lockScreenText, ringing !== null);
}
