import sortedIndex from 'lodash/sortedIndex';

/** Maps a key to the indexes of its stations. Flat arrays parse much faster than one array a key. */
export interface PostingTable {
  /** Sorted by code unit. */
  keys: string[];
  /** The stations of `keys[i]` are `stationIndexes[offsets[i]]` up to `offsets[i + 1]`. */
  offsets: Uint32Array;
  stationIndexes: Uint32Array;
}

/** `keysByStation[i]` holds the keys of the station at index i. */
export function createPostingTable(keysByStation: readonly (readonly string[])[]): PostingTable {
  const indexesByKey = new Map<string, number[]>();
  keysByStation.forEach((stationKeys, stationIndex) => {
    for (const key of new Set(stationKeys)) {
      const indexes = indexesByKey.get(key) ?? [];
      indexes.push(stationIndex);
      indexesByKey.set(key, indexes);
    }
  });
  indexesByKey.delete('');
  const keys = [...indexesByKey.keys()].sort();
  const postings = keys.map((key) => indexesByKey.get(key) ?? []);
  return {
    keys,
    offsets: getOffsets(postings.map(({ length }) => length)),
    stationIndexes: Uint32Array.from(postings.flat()),
  };
}

/** Returns where each of consecutive items of `lengths` starts, followed by where the last ends. */
export function getOffsets(lengths: readonly number[]): Uint32Array {
  let offset = 0;
  return Uint32Array.from([0, ...lengths], (length) => (offset += length));
}

export function getStationIndexes(table: PostingTable, keyIndex: number): Uint32Array {
  return table.stationIndexes.subarray(table.offsets[keyIndex], table.offsets[keyIndex + 1]);
}

export function findStationIndexes(table: PostingTable, key: string): Uint32Array {
  const keyIndex = sortedIndex(table.keys, key);
  return table.keys[keyIndex] === key ? getStationIndexes(table, keyIndex) : new Uint32Array();
}

export function findKeyIndexesByPrefix({ keys }: PostingTable, prefix: string): number[] {
  const keyIndexes: number[] = [];
  for (let index = sortedIndex(keys, prefix); keys[index]?.startsWith(prefix); index++) {
    keyIndexes.push(index);
  }
  return keyIndexes;
}
