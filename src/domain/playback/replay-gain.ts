import * as z from 'zod';

import type { ReplayGain } from '@/domain/track';

export const REPLAY_GAIN_MODES = ['off', 'track', 'album'] as const;

export type ReplayGainMode = (typeof REPLAY_GAIN_MODES)[number];

export const replayGainSchema: z.ZodType<ReplayGain> = z.object({
  trackGainDb: z.number().nullable(),
  trackPeak: z.number().positive().nullable(),
  albumGainDb: z.number().nullable(),
  albumPeak: z.number().positive().nullable(),
});

const FULL_SCALE = 1;

function getLimitedFactor(gainDb: number | null, peak: number | null): number | null {
  if (gainDb === null) return null;
  // An unknown peak may be at full scale, so such a track is never amplified.
  return Math.min(10 ** (gainDb / 20), FULL_SCALE / (peak ?? FULL_SCALE));
}

/** Returns a linear gain that cannot clip. Each mode falls back to the other one's tags. */
export function getReplayGainFactor(tags: ReplayGain, mode: ReplayGainMode): number {
  if (mode === 'off') return 1;
  const trackFactor = getLimitedFactor(tags.trackGainDb, tags.trackPeak ?? tags.albumPeak);
  const albumFactor = getLimitedFactor(tags.albumGainDb, tags.albumPeak ?? tags.trackPeak);
  return (mode === 'track' ? (trackFactor ?? albumFactor) : (albumFactor ?? trackFactor)) ?? 1;
}
