import { deflateRawSync, inflateRawSync } from 'node:zlib';

import chunk from 'lodash/chunk';

import { getCountryName } from '@/domain/radio/station-labels';
import type { StationFilterName } from '@/domain/radio/station-search';
import type { Station } from '@/domain/station';

import { createPostingTable, getOffsets, type PostingTable } from './posting-table';
import { joinAdjacentWords, splitWords } from './search-terms';

/** HLS stands for an HLS stream whose audio codec the directory could not identify. */
export const STATION_CODECS = ['MP3', 'AAC', 'AAC+', 'HLS'];

export type CatalogueStation = Omit<Station, 'favourite' | 'lastPlayedAt'>;

const BLOCK_STATION_COUNT = 8;

/** A station's index is its rank by popularity. */
export interface StationIndex {
  stationCount: number;
  nameWords: PostingTable;
  /** Finds "Classic FM" from "classicfm", and tells whether two query words are adjacent. */
  joinedNameWords: PostingTable;
  /** The words of a station's tags and of its country's name. */
  topicWords: PostingTable;
  filters: Record<StationFilterName, PostingTable>;
  /** The number of letters and digits in each name. */
  nameLengths: Uint32Array;
  /** The stations, as blocks of compressed JSON. Only the blocks of a response are parsed. */
  blocks: Buffer;
  blockOffsets: Uint32Array;
}

/** Each pair of adjacent words, and the first three words. */
function getJoinedForms(words: string[]): string[] {
  const pairs = joinAdjacentWords(words);
  return words.length < 3 ? pairs : [...pairs, words.slice(0, 3).join('')];
}

/** `stations` must be in order of popularity. */
export function createStationIndex(stations: readonly CatalogueStation[]): StationIndex {
  const wordsByStation = stations.map(({ name }) => splitWords(name));
  const blocks = chunk(stations, BLOCK_STATION_COUNT).map((block) =>
    deflateRawSync(JSON.stringify(block)),
  );
  return {
    stationCount: stations.length,
    nameWords: createPostingTable(wordsByStation),
    joinedNameWords: createPostingTable(wordsByStation.map(getJoinedForms)),
    topicWords: createPostingTable(
      stations.map(({ tags, countryCode }) => splitWords(`${tags} ${getCountryName(countryCode)}`)),
    ),
    filters: {
      country: createPostingTable(stations.map(({ countryCode }) => [countryCode])),
      tag: createPostingTable(stations.map(({ tags }) => tags.split(','))),
      codec: createPostingTable(stations.map(({ codec }) => [codec])),
    },
    nameLengths: Uint32Array.from(wordsByStation, (words) => words.join('').length),
    blocks: Buffer.concat(blocks),
    blockOffsets: getOffsets(blocks.map(({ length }) => length)),
  };
}

export function readStation({ blocks, blockOffsets }: StationIndex, stationIndex: number): Station {
  const blockIndex = Math.floor(stationIndex / BLOCK_STATION_COUNT);
  const block = blocks.subarray(blockOffsets[blockIndex], blockOffsets[blockIndex + 1]);
  const stations = JSON.parse(inflateRawSync(block).toString()) as CatalogueStation[];
  const station = stations[stationIndex % BLOCK_STATION_COUNT];
  if (!station) throw new RangeError(`No station at stationIndex ${stationIndex}`);
  return { ...station, favourite: false, lastPlayedAt: null };
}
