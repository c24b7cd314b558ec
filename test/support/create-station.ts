import type { Station } from '@/domain/station';

/** The id of the station is its name. The host of its stream is reserved and never resolves. */
export function createStation(name: string, fields: Partial<Station> = {}): Station {
  return {
    stationId: name,
    name,
    streamUrl: `http://radio.invalid/${encodeURIComponent(name)}`,
    tags: 'jazz,downtempo',
    countryCode: 'PT',
    codec: 'MP3',
    bitrate: 128,
    favicon: '',
    favourite: false,
    lastPlayedAt: null,
    ...fields,
  };
}
