import * as z from 'zod';

import { stationSchema } from '@/domain/station';
import type { BackendClient } from '@/services/backend/backend-client';
import type {
  FilterChoicesRequest,
  FilterChoicesResponse,
  SearchStationsRequest,
  SearchStationsResponse,
} from '@functions/stations/station-api-types';

const stationPageSchema = z.object({ stations: z.array(stationSchema), totalCount: z.int() });

const filterChoicesSchema = z.object({
  choices: z.array(z.object({ value: z.string(), stationCount: z.int() })),
});

export function searchStations(
  backendClient: BackendClient,
  request: Omit<SearchStationsRequest, 'limit'>,
  signal: AbortSignal,
): Promise<SearchStationsResponse> {
  return backendClient.callFunction({
    method: 'GET',
    functionName: 'searchStations',
    query: { ...request },
    signal,
    responseSchema: stationPageSchema,
  });
}

export function fetchFilterChoices(
  backendClient: BackendClient,
  request: FilterChoicesRequest,
  signal: AbortSignal,
): Promise<FilterChoicesResponse> {
  return backendClient.callFunction({
    method: 'GET',
    functionName: 'searchStations/choices',
    query: { ...request },
    signal,
    responseSchema: filterChoicesSchema,
  });
}
