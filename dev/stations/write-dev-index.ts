import { formatQuantity } from '@/domain/text/format';
import { DEV_SERVER_ORIGIN } from '@dev/backend/emulator-environment';
import { loadCatalogue, MISSING_DUMP_MESSAGE } from '@functions/stations/catalogue/load-catalogue';
import { writeStationIndex } from '@functions/stations/index-files';
import { createStationIndex } from '@functions/stations/station-index';

import { listDevStations } from './dev-stations';

/** The dev stations come first, because only they play without the internet. */
export function writeDevStationIndex(directory: string): void {
  const devStations = listDevStations(`${DEV_SERVER_ORIGIN}/stations`);
  const catalogue = loadCatalogue();
  writeStationIndex(directory, createStationIndex([...devStations, ...(catalogue ?? [])]));
  console.log(
    catalogue
      ? `Radio has ${devStations.length} dev stations and ${formatQuantity(catalogue.length, 'catalogue station')}.`
      : `Radio has only its ${devStations.length} dev stations. ${MISSING_DUMP_MESSAGE}`,
  );
}
