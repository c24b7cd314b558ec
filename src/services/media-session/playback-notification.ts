import { type PlaybackControlName, PlaybackNotificationManager } from 'react-native-audio-api';

import { convertFileUriToPath } from '@/services/files/file-uri';

import type { NowPlaying } from './media-session';

type ControlStates = Record<PlaybackControlName, boolean>;

/** Lists every control, because Android starts with none and iOS with two 15 s skips. */
function getControlStates(nowPlaying: NowPlaying): ControlStates {
  return {
    play: true,
    pause: true,
    stop: true,
    nextTrack: nowPlaying.canSkipToNext,
    previousTrack: nowPlaying.canSkipToPrevious,
    seekTo: nowPlaying.durationMs > 0,
    skipForward: false,
    skipBackward: false,
  };
}

/** Both platforms read a local image only from a plain path, and Android only in the object form. */
function getArtworkSource(uri: string): { uri: string } {
  return { uri: uri.startsWith('file:') ? convertFileUriToPath(uri) : uri };
}

async function updateControls(nowPlaying: NowPlaying, previous: NowPlaying | null): Promise<void> {
  const states = getControlStates(nowPlaying);
  const previousStates = previous && getControlStates(previous);
  for (const name of Object.keys(states) as PlaybackControlName[]) {
    if (states[name] !== previousStates?.[name]) {
      await PlaybackNotificationManager.enableControl(name, states[name]);
    }
  }
}

/** Replaces `previous`, which is null if the notification is hidden, with `nowPlaying`. */
export async function showPlaybackNotification(
  nowPlaying: NowPlaying,
  previous: NowPlaying | null,
  defaultArtworkUri: string,
): Promise<void> {
  const { artworkUri, isPlaying } = nowPlaying;
  // Android decodes the image again each time it is sent.
  const hasNewArtwork = artworkUri !== previous?.artworkUri;
  // The previous image stays until another has loaded, so the default precedes a download.
  const localArtworkUri = artworkUri?.startsWith('file:') ? artworkUri : defaultArtworkUri;
  await PlaybackNotificationManager.show({
    title: nowPlaying.title,
    artist: nowPlaying.subtitle,
    album: nowPlaying.album,
    duration: nowPlaying.durationMs / 1000,
    elapsedTime: nowPlaying.positionMs / 1000,
    // Android reads `state`, and iOS only `speed`.
    state: isPlaying ? 'playing' : 'paused',
    speed: isPlaying ? 1 : 0,
    ...(hasNewArtwork && { artwork: getArtworkSource(localArtworkUri) }),
  });
  await updateControls(nowPlaying, previous);
  if (hasNewArtwork && artworkUri?.startsWith('http')) {
    await PlaybackNotificationManager.show({ artwork: artworkUri });
  }
}
