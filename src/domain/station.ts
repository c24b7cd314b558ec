import * as z from 'zod';

import { isHttpUrl } from './radio/stream-url';

export const MAX_STATION_NAME_LENGTH = 120;

export const stationSchema = z.object({
  stationId: z.string().min(1),
  name: z.string().min(1),
  /** The decoder also opens file URLs, so no other scheme may reach it. */
  streamUrl: z.string().refine(isHttpUrl),
  /** Comma-separated. */
  tags: z.string(),
  countryCode: z.string(),
  codec: z.string(),
  /** In kbit/s; 0 if unknown. */
  bitrate: z.int().nonnegative(),
  favicon: z.string(),
  /** Current only in the station store. A search result or a queued copy is a snapshot. */
  favourite: z.boolean(),
  /** Current only in the recents of the station store. */
  lastPlayedAt: z.number().nullable(),
});

export type Station = z.infer<typeof stationSchema>;
