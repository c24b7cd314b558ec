const MAX_PLAY_THRESHOLD_MS = 30_000;

/** Returns the listening time that counts as one play: 30 s, or half of a shorter track. */
export function getPlayThresholdMs(durationMs: number): number {
  const isDurationKnown = durationMs > 0;
  return isDurationKnown ? Math.min(MAX_PLAY_THRESHOLD_MS, durationMs / 2) : MAX_PLAY_THRESHOLD_MS;
}
