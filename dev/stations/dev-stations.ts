import type { CatalogueStation } from '@functions/stations/station-index';

/** The first segment of a station's path on the dev server. See station-routes.ts. */
type StreamKind = 'mp3' | 'aac' | 'redirect' | 'pls' | 'm3u' | 'stalling' | 'dead' | 'page';

interface DevStation {
  name: string;
  countryCode: string;
  tags: string;
  kind?: StreamKind;
  logo?: 'bars' | 'waves' | 'mountains' | 'record';
}

const DEV_STATIONS: DevStation[] = [
  { name: 'Night Harbour FM', countryCode: 'PT', tags: 'jazz,downtempo' },
  { name: 'Cellar Door Jazz', countryCode: 'FR', tags: 'jazz,blues', kind: 'aac', logo: 'bars' },
  { name: 'Slow Meridian', countryCode: 'IS', tags: 'ambient,sleep' },
  { name: 'Skerry FM', countryCode: 'NO', tags: 'folk,ambient', kind: 'aac', logo: 'waves' },
  { name: 'Kiln Radio', countryCode: 'GB', tags: 'electronic,dance', kind: 'pls' },
  { name: 'Alto Sur', countryCode: 'CL', tags: 'latin,folk', kind: 'm3u', logo: 'mountains' },
  { name: 'Pier Nine', countryCode: 'US', tags: 'rock,oldies', kind: 'redirect' },
  { name: 'Marigold Soul', countryCode: 'GH', tags: 'soul,hip hop', logo: 'record' },
  { name: 'Night Porter Jazz', countryCode: 'BE', tags: 'jazz,lounge', logo: 'record' },
  { name: 'Midnight Brass', countryCode: 'US', tags: 'jazz,big band' },
  { name: 'Nightjar Sessions', countryCode: 'NZ', tags: 'jazz,folk', logo: 'mountains' },
  { name: 'Late Night Upright', countryCode: 'JP', tags: 'jazz,piano', kind: 'aac' },
  { name: 'Night Ferry Radio', countryCode: 'DK', tags: 'jazz,chillout', logo: 'waves' },
  { name: 'Overnight Standards', countryCode: 'CA', tags: 'jazz,oldies' },
  { name: 'Złota Latarnia', countryCode: 'PL', tags: 'pop,1980s' },
  { name: 'Радио Тихий Причал', countryCode: 'KZ', tags: 'pop,chillout' },
  { name: '夜航灯塔电台', countryCode: 'CN', tags: 'classical,sleep', kind: 'aac' },
  { name: 'إذاعة مرفأ الليل', countryCode: 'MA', tags: 'news,talk' },
  {
    name: 'Kammermusik am Abend – Streichquartette und Klaviertrios aus drei Jahrhunderten',
    countryCode: 'AT',
    tags: 'classical,piano',
  },
  { name: 'Dry Creek Porch', countryCode: 'AU', tags: 'country,blues' },
  { name: 'Morning Ledger', countryCode: 'IE', tags: 'news,talk' },
  { name: 'Stalling Stream', countryCode: 'GB', tags: 'faults', kind: 'stalling' },
  { name: 'Dead Stream', countryCode: 'GB', tags: 'faults', kind: 'dead' },
  { name: 'Unsupported Stream', countryCode: 'GB', tags: 'faults', kind: 'page' },
];

/** Invented stations that play the sample music. `baseUrl` is where createStationRouter is mounted. */
export function listDevStations(baseUrl: string): CatalogueStation[] {
  return DEV_STATIONS.map(({ name, countryCode, tags, kind = 'mp3', logo }, index) => ({
    stationId: `dev-${index}`,
    name,
    streamUrl: `${baseUrl}/${kind}/${index}`,
    tags: `${tags},duskdial dev`,
    countryCode,
    codec: kind === 'aac' ? 'AAC' : 'MP3',
    bitrate: kind === 'aac' ? 56 : 64,
    favicon: logo ? `${baseUrl}/logos/${logo}.svg` : '',
  }));
}
