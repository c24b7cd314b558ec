import { shallow } from 'zustand/vanilla/shallow';

import { getMediaDurationMs, getMediaSubtitle, getMediaTitle, type Media } from '@/domain/media';
import { getPreviousIndex } from '@/domain/queue/queue';
import type { FileStorage } from '@/services/files/file-storage';
import type { MediaSessionEvent, NowPlaying } from '@/services/media-session/media-session';
import type { AppStores } from '@/stores/app-stores';
import { hasNextItem, isPlaybackActive, type PlayerState } from '@/stores/player/player-state';
import type { StoreContext } from '@/stores/store-context';

/** The system advances the position by itself, so only a larger step than this is reported. */
const POSITION_STEP_THRESHOLD_MS = 1000;

function getArtworkUri(fileStorage: FileStorage, media: Media): string | null {
  if (media.kind === 'station') {
    return /^https?:\/\//.test(media.station.favicon) ? media.station.favicon : null;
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

/** Shows the player on the lock screen, and applies the commands that come from there. */
export function connectMediaSession(
  { fileStorage, mediaSession }: StoreContext,
  { playerStore, positionStore }: AppStores,
): void {
  // False for a restored queue that has not played yet, and after the listener's Stop.
  let isPlayerVisible = false;
  let shownNowPlaying: NowPlaying | null = null;

  function updateNowPlaying(): void {
    const nowPlaying = isPlayerVisible
      ? describePlayback(fileStorage, playerStore.getState(), positionStore.getState().positionMs)
      : null;
    if (shallow(nowPlaying, shownNowPlaying)) return;
    shownNowPlaying = nowPlaying;
    mediaSession.setNowPlaying(nowPlaying);
  }

  function handleCommand(event: MediaSessionEvent): void {
    const player = playerStore.getState();
    switch (event.type) {
      case 'play':
        return void player.play();
      case 'pause':
        return player.pause();
      case 'skipToNext':
        return void player.skipToNext();
      case 'skipToPrevious':
        return void player.skipToPrevious();
      case 'seek':
        return player.seekTo(event.positionMs);
      case 'stop':
        player.pause();
        isPlayerVisible = false;
        return updateNowPlaying();
      default:
        return;
    }
  }

  playerStore.subscribe((state, previousState) => {
    if (isPlaybackActive(state) && !isPlaybackActive(previousState)) {
      isPlayerVisible = true;
      mediaSession.requestAudioFocus();
    }
    // The system's position has kept advancing while the source was loading.
    if (state.status === 'playing' && previousState.status === 'loading') shownNowPlaying = null;
    updateNowPlaying();
  });
  positionStore.subscribe(({ positionMs }, previous) => {
    if (Math.abs(positionMs - previous.positionMs) > POSITION_STEP_THRESHOLD_MS) updateNowPlaying();
  });
  mediaSession.subscribe(handleCommand);
}
