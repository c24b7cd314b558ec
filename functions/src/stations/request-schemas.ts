import * as z from 'zod';

import { MAX_STATION_QUERY_LENGTH, STATION_FILTER_NAMES } from '@/domain/radio/station-search';
import { getIdentityKey } from '@/domain/text/normalize';

import type { FilterChoicesRequest, SearchStationsRequest } from './station-api-types';
import { STATION_CODECS } from './station-index';

const MAX_PAGE_SIZE = 50;

const textSchema = z.string().trim().max(MAX_STATION_QUERY_LENGTH);

const stationSearchSchema = z.object({
  query: textSchema.default(''),
  country: textSchema
    .toUpperCase()
    .regex(/^([A-Z]{2})?$/, 'must be a two-letter code')
    .default(''),
  tag: textSchema.transform(getIdentityKey).default(''),
  codec: textSchema
    .toUpperCase()
    .refine(
      (codec) => codec === '' || STATION_CODECS.includes(codec),
      `must be one of ${STATION_CODECS.join(', ')}`,
    )
    .default(''),
});

export const searchStationsSchema: z.ZodType<SearchStationsRequest> = stationSearchSchema.extend({
  offset: z.coerce.number().int().min(0).default(0),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(MAX_PAGE_SIZE),
});

export const filterChoicesSchema: z.ZodType<FilterChoicesRequest> = stationSearchSchema.extend({
  filter: z.enum(STATION_FILTER_NAMES),
  choiceQuery: textSchema.default(''),
});
