import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import isPlainObject from 'lodash/isPlainObject';
import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';

import type { StationIndex } from './station-index';

/** The index as JSON, with an ArrayLocation in place of each Uint32Array. */
const TABLES_FILE_NAME = 'station-tables.json';
/** Those arrays, one after another. They are used as they are read, with no parsing. */
const ARRAYS_FILE_NAME = 'station-arrays.bin';
const BLOCKS_FILE_NAME = 'station-blocks.bin';

interface ArrayLocation {
  byteOffset: number;
  length: number;
}

function restoreArrays(value: unknown, arrayBytes: Buffer): unknown {
  if (!isPlainObject(value)) return value;
  const { byteOffset, length } = value as Partial<ArrayLocation>;
  return byteOffset === undefined
    ? mapValues(value as object, (property) => restoreArrays(property, arrayBytes))
    : new Uint32Array(arrayBytes.buffer, arrayBytes.byteOffset + byteOffset, length);
}

export function writeStationIndex(directory: string, { blocks, ...tables }: StationIndex): void {
  const arrays: Buffer[] = [];
  const json = JSON.stringify(tables, (_key, value: unknown) => {
    if (!(value instanceof Uint32Array)) return value;
    const location: ArrayLocation = { byteOffset: sumBy(arrays, 'length'), length: value.length };
    arrays.push(Buffer.copyBytesFrom(value));
    return location;
  });
  mkdirSync(directory, { recursive: true });
  writeFileSync(join(directory, TABLES_FILE_NAME), json);
  writeFileSync(join(directory, ARRAYS_FILE_NAME), Buffer.concat(arrays));
  writeFileSync(join(directory, BLOCKS_FILE_NAME), blocks);
}

export function readStationIndex(directory: string): StationIndex {
  const json = readFileSync(join(directory, TABLES_FILE_NAME), 'utf8');
  const arrayBytes = readFileSync(join(directory, ARRAYS_FILE_NAME));
  const tables = restoreArrays(JSON.parse(json), arrayBytes) as Omit<StationIndex, 'blocks'>;
  return { ...tables, blocks: readFileSync(join(directory, BLOCKS_FILE_NAME)) };
}
