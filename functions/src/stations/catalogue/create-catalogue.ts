import compact from 'lodash/compact';
import orderBy from 'lodash/orderBy';
import truncate from 'lodash/truncate';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { getCountryName } from '@/domain/radio/station-labels';
import { MAX_STATION_NAME_LENGTH } from '@/domain/station';
import { cleanText, getIdentityKey } from '@/domain/text/normalize';
import { type CatalogueStation, STATION_CODECS } from '@functions/stations/station-index';

import { parsePublicUrl } from './public-url';
import type { DumpRow } from './station-dump';

const MAX_TAG_COUNT = 20;
const MAX_TAG_LENGTH = 40;
/** A higher bitrate was entered in bit/s. */
const MAX_BITRATE_KBPS = 10_000;

/** Most stations have no votes, so clicks count too. Logarithms keep either from dominating. */
function getPopularity({ votes, clickcount }: DumpRow): number {
  return Math.log1p(votes) + Math.log1p(clickcount);
}

function cleanTags(tags: string): string {
  const names = uniq(tags.split(',').map(getIdentityKey));
  return names
    .filter((name) => name !== '' && name.length <= MAX_TAG_LENGTH)
    .slice(0, MAX_TAG_COUNT)
    .join(',');
}

/** Returns null for a row that the app could not, or must not, play. */
function convertRow(row: DumpRow): CatalogueStation | null {
  const name = truncate(cleanText(row.name), { length: MAX_STATION_NAME_LENGTH, omission: '…' });
  const streamUrl = parsePublicUrl(row.url_resolved || row.url);
  const codec = row.codec === 'UNKNOWN' && row.hls === 1 ? 'HLS' : row.codec;
  if (row.lastcheckok !== 1 || !name || !streamUrl || !STATION_CODECS.includes(codec)) return null;
  const countryCode = row.countrycode.toUpperCase();
  return {
    stationId: row.stationuuid,
    name,
    streamUrl: streamUrl.href,
    tags: cleanTags(row.tags),
    countryCode: getCountryName(countryCode) ? countryCode : '',
    codec,
    bitrate: row.bitrate > MAX_BITRATE_KBPS ? Math.round(row.bitrate / 1000) : row.bitrate,
    favicon: parsePublicUrl(row.favicon)?.href ?? '',
  };
}

/** Ignores the scheme, and the "/" or "/;" that ends many Shoutcast addresses. */
function getListingKey({ name, streamUrl }: CatalogueStation): string {
  return `${getIdentityKey(name)} ${streamUrl.replace(/^https?:|\/;?$/g, '')}`;
}

/** Returns the playable stations, most popular first. Of duplicates, the most popular is kept. */
export function createCatalogue(rows: readonly DumpRow[]): CatalogueStation[] {
  const sortedRows = orderBy(rows, [getPopularity, 'stationuuid'], ['desc', 'asc']);
  const stations = uniqBy(compact(sortedRows.map(convertRow)), 'stationId');
  return uniqBy(uniqBy(stations, 'streamUrl'), getListingKey);
}
