import type { ReleaseOutput } from '@/services/audio/audio-output';
import type { AppStores } from '@/stores/app-stores';
import { isPlaybackActive } from '@/stores/player/player-state';
import type { StoreContext } from '@/stores/store-context';

/** Keeps the audio context running while playback is active, including between two tracks. */
export function connectAudioOutput(
  { audioOutput }: StoreContext,
  { playerStore }: AppStores,
): void {
  let releaseOutput: ReleaseOutput | null = null;
  playerStore.subscribe((state) => {
    if (isPlaybackActive(state)) {
      releaseOutput ??= audioOutput.acquire();
    } else {
      releaseOutput?.();
      releaseOutput = null;
    }
  });
}
