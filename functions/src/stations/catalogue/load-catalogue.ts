import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

import type { CatalogueStation } from '@functions/stations/station-index';

import { createCatalogue } from './create-catalogue';
import { readStationDump } from './station-dump';

/** Where `npm run stations:download` saves the dump. */
export const DEFAULT_DUMP_PATH = join(__dirname, '../../../../build/stations.jsonl.gz');

export const MISSING_DUMP_MESSAGE =
  'There is no station dump. Run `npm run stations:download`, or set STATION_DUMP to the path of one.';

/** Reads the dump at STATION_DUMP, or else the downloaded one. Returns null if there is neither. */
export function loadCatalogue(): CatalogueStation[] | null {
  if (!process.env.STATION_DUMP && !existsSync(DEFAULT_DUMP_PATH)) return null;
  const dumpPath = resolve(process.env.STATION_DUMP || DEFAULT_DUMP_PATH);
  if (!existsSync(dumpPath))
    throw new Error(`STATION_DUMP names ${dumpPath}, which does not exist`);
  const stations = createCatalogue(readStationDump(dumpPath));
  if (stations.length === 0) throw new Error(`The dump ${dumpPath} has no playable station`);
  return stations;
}
