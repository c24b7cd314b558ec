import type { Unsubscribe } from '@/services/async/emitter';

/** What the lock screen, the media notification and a car or watch display. */
export interface NowPlaying {
  title: string;
  subtitle: string;
  album: string;
  /** A file or HTTP URI. Null shows the default artwork. */
  artworkUri: string | null;
  /** 0 hides the seek bar. */
  durationMs: number;
  /** The system advances it while `isPlaying` is true. */
  positionMs: number;
  isPlaying: boolean;
  canSkipToNext: boolean;
  canSkipToPrevious: boolean;
}

/** A command from the lock screen or a headset, or a change in what the system lets the app play. */
export type MediaSessionEvent =
  | { type: 'play' | 'pause' | 'skipToNext' | 'skipToPrevious' }
  /** The listener pressed Stop or dismissed the notification. */
  | { type: 'stop' }
  | { type: 'seek'; positionMs: number }
  /** A call or another app has taken the output. No end follows if that app keeps it. */
  | { type: 'interruptionBegan' }
  | { type: 'interruptionEnded'; shouldResume: boolean }
  /** Headphones or a Bluetooth device have disconnected. */
  | { type: 'outputDisconnected' };

export interface MediaSession {
  /** Android's foreground service runs until `nowPlaying` is null. */
  setNowPlaying(nowPlaying: NowPlaying | null): void;
  /** Pauses other apps. Call it each time playback starts. */
  requestAudioFocus(): void;
  /** Without mixing, the iOS system player and the app's audio session interrupt each other. */
  setMixingEnabled(isEnabled: boolean): void;
  subscribe(listener: (event: MediaSessionEvent) => void): Unsubscribe;
}
