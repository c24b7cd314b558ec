import { Platform } from 'react-native';
import { AudioManager, PlaybackNotificationManager } from 'react-native-audio-api';

import { createEmitter } from '@/services/async/emitter';
import { createTaskQueue } from '@/services/async/task-queue';
import type { Logger } from '@/services/logging/logger';

import type { MediaSession, MediaSessionEvent, NowPlaying } from './media-session';
import { showPlaybackNotification } from './playback-notification';

const COMMAND_EVENTS = [
  ['playbackNotificationPlay', 'play'],
  ['playbackNotificationPause', 'pause'],
  ['playbackNotificationNextTrack', 'skipToNext'],
  ['playbackNotificationPreviousTrack', 'skipToPrevious'],
  ['playbackNotificationStop', 'stop'],
  ['playbackNotificationDismissed', 'stop'],
] as const;

export interface NativeMediaSessionOptions {
  /** Shown for media without artwork: a file or HTTP URI, or the name of an Android drawable. */
  defaultArtworkUri: string;
  logger: Logger;
  /** Reports a disconnected output on Android, where the audio library does not. */
  addBecomingNoisyListener(listener: () => void): void;
}

function forwardLibraryEvents(emitEvent: (event: MediaSessionEvent) => void): void {
  for (const [eventName, type] of COMMAND_EVENTS) {
    PlaybackNotificationManager.addEventListener(eventName, () => emitEvent({ type }));
  }
  PlaybackNotificationManager.addEventListener('playbackNotificationSeekTo', ({ value }) =>
    emitEvent({ type: 'seek', positionMs: value * 1000 }),
  );
  AudioManager.addSystemEventListener('interruption', ({ type, shouldResume }) =>
    emitEvent(
      type === 'began'
        ? { type: 'interruptionBegan' }
        : { type: 'interruptionEnded', shouldResume },
    ),
  );
  AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
    if (reason === 'OldDeviceUnavailable') emitEvent({ type: 'outputDisconnected' });
  });
}

/** On Android, observeAudioInterruptions requests and abandons audio focus. */
function setAudioFocus(hasFocus: boolean): void {
  if (Platform.OS === 'android') AudioManager.observeAudioInterruptions(hasFocus);
}

export function createNativeMediaSession({
  defaultArtworkUri,
  logger,
  addBecomingNoisyListener,
}: NativeMediaSessionOptions): MediaSession {
  const emitter = createEmitter<MediaSessionEvent>();
  // iOS runs each call on a concurrent queue, so calls that overlap could apply out of order.
  const enqueueTask = createTaskQueue();
  let requestedNowPlaying: NowPlaying | null = null;
  let shownNowPlaying: NowPlaying | null = null;

  async function synchronizeNotification(): Promise<void> {
    const nowPlaying = requestedNowPlaying;
    if (nowPlaying === shownNowPlaying) return;
    if (nowPlaying) await showPlaybackNotification(nowPlaying, shownNowPlaying, defaultArtworkUri);
    else await PlaybackNotificationManager.hide();
    shownNowPlaying = nowPlaying;
  }

  forwardLibraryEvents(emitter.emit);
  addBecomingNoisyListener(() => emitter.emit({ type: 'outputDisconnected' }));
  // On iOS the call only enables the events, which a pending alarm needs while nothing plays.
  if (Platform.OS === 'ios') AudioManager.observeAudioInterruptions(true);

  return {
    setNowPlaying(nowPlaying) {
      requestedNowPlaying = nowPlaying;
      if (!nowPlaying) setAudioFocus(false);
      enqueueTask(synchronizeNotification).catch(logger.logError);
    },
    requestAudioFocus: () => setAudioFocus(true),
    setMixingEnabled: (isEnabled) =>
      AudioManager.setAudioSessionOptions({
        iosCategory: 'playback',
        iosMode: 'default',
        iosOptions: isEnabled ? ['mixWithOthers'] : [],
      }),
    subscribe: emitter.subscribe,
  };
}
