import { router } from 'expo-router';
import * as z from 'zod';

import type { StationFilterName } from '@/domain/radio/station-search';
import { type Station, stationSchema } from '@/domain/station';

/** A search result is stored nowhere, so the menu receives the station itself and not its id. */
export const stationMenuParamsSchema = z.object({
  station: z
    .string()
    .transform((json): unknown => JSON.parse(json))
    .pipe(stationSchema),
});

export function openStationMenu(station: Station): void {
  router.push({ pathname: '/station-menu', params: { station: JSON.stringify(station) } });
}

export function openStationFilter(filter: StationFilterName): void {
  router.push({ pathname: '/station-filter', params: { filter } });
}
