import type { Media } from '@/domain/media';
import type { Playable } from '@/services/audio/playable';
import type { SettingsStore } from '@/stores/settings/settings-store';
import type { StoreContext } from '@/stores/store-context';

import type { PositionStore } from './player-state';

export interface PlayableOptions {
  /** False for the alarm's queue: the alarm falls back to another source instead. */
  shouldRetry: boolean;
}

export interface PlayerDependencies {
  context: StoreContext;
  positionStore: PositionStore;
  settingsStore: SettingsStore;
  /** Chooses the decoder for `media`, so that the player knows no source in particular. */
  createPlayable(media: Media, options: PlayableOptions): Playable;
}
