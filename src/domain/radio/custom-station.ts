import * as z from 'zod';

import { MAX_STATION_NAME_LENGTH, type Station } from '@/domain/station';
import { formatInteger } from '@/domain/text/format';
import { cleanText } from '@/domain/text/normalize';

import { MAX_STREAM_URL_LENGTH, parseStreamUrl } from './stream-url';

export const CUSTOM_STATION_ID_PREFIX = 'custom-';

/** What the listener types to add a station that is not in the catalogue. */
export const customStationSchema = z.object({
  name: z
    .string()
    .overwrite(cleanText)
    .min(1, 'Enter a name for the station.')
    .max(MAX_STATION_NAME_LENGTH, `Use at most ${MAX_STATION_NAME_LENGTH} characters.`),
  streamUrl: z
    .string()
    .max(MAX_STREAM_URL_LENGTH, `Use at most ${formatInteger(MAX_STREAM_URL_LENGTH)} characters.`)
    .overwrite((text) => parseStreamUrl(text.trim()) ?? '')
    .min(1, 'Enter an address that starts with http:// or https://.'),
});

export type CustomStationInput = z.infer<typeof customStationSchema>;

export const EMPTY_CUSTOM_STATION: CustomStationInput = { name: '', streamUrl: '' };

export function createCustomStation(stationId: string, input: CustomStationInput): Station {
  return {
    stationId,
    ...input,
    tags: '',
    countryCode: '',
    codec: '',
    bitrate: 0,
    favicon: '',
    favourite: true,
    lastPlayedAt: null,
  };
}

export function isCustomStation({ stationId }: Station): boolean {
  return stationId.startsWith(CUSTOM_STATION_ID_PREFIX);
}
