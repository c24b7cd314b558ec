import COUNTRY_NAMES from 'countries-list/minimal/countries.en.min.json';
import upperFirst from 'lodash/upperFirst';

import type { Station } from '@/domain/station';
import { joinDetails } from '@/domain/text/format';

const SHOWN_TAG_COUNT = 2;
const MONOGRAM_LENGTH = 2;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** Returns '' for a missing or unknown code. */
export function getCountryName(countryCode: string): string {
  return (COUNTRY_NAMES as Record<string, string>)[countryCode] ?? '';
}

export function getTagLabel(tag: string): string {
  return upperFirst(tag);
}

/** "AAC · 256 kbps", or '' if neither is known. */
export function formatStationQuality({ codec, bitrate }: Station): string {
  return joinDetails(codec, bitrate > 0 && `${bitrate} kbps`);
}

/** "Portugal · AAC · 256 kbps". A station with none of these shows its stream's host. */
export function formatStationDetails(station: Station): string {
  const details = joinDetails(getCountryName(station.countryCode), formatStationQuality(station));
  return details || station.streamUrl.replace(/^https?:\/\/([^/]*@)?|[/?#].*$/g, '');
}

/** "Portugal · Jazz, downtempo". */
export function formatStationDescription({ countryCode, tags }: Station): string {
  const tagList = getTagLabel(tags.split(',', SHOWN_TAG_COUNT).join(', '));
  return joinDetails(getCountryName(countryCode), tagList) || 'Internet radio';
}

/** "NH" for "Night Harbour FM", and "KE" for "KEXP". Returns '' for a name with no letter or digit. */
export function getMonogram(name: string): string {
  const words = name.toUpperCase().match(WORD_PATTERN) ?? [];
  const characters = words.length === 1 ? [...words.join()] : words.map(([initial]) => initial);
  return characters.slice(0, MONOGRAM_LENGTH).join('');
}
