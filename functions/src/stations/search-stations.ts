import { join } from 'node:path';

import { onRequest } from 'firebase-functions/https';
import memoize from 'lodash/memoize';

import { ApiError } from '@functions/http/api-error';
import { createJsonHandler, HTTP_OPTIONS } from '@functions/http/json-handler';
import { parseInput } from '@functions/http/parse-input';

import { readStationIndex } from './index-files';
import { listFilterChoices } from './list-filter-choices';
import { filterChoicesSchema, searchStationsSchema } from './request-schemas';
import { searchStationIndex } from './search-station-index';

/** Relative to the bundle, lib/index.js. */
const INDEX_DIRECTORY = join(__dirname, '../data');

// All functions share the bundle, so the index is read by the first search and not at import.
const getStationIndex = memoize(() => readStationIndex(INDEX_DIRECTORY));

/** Needs no account. */
export const searchStations = onRequest(
  { ...HTTP_OPTIONS, maxInstances: 5, memory: '512MiB', timeoutSeconds: 15 },
  createJsonHandler('GET', async ({ path, query }, response) => {
    // The catalogue changes only with a deploy.
    response.set('Cache-Control', 'public, max-age=3600');
    switch (path) {
      case '/':
        return searchStationIndex(getStationIndex(), parseInput(searchStationsSchema, query));
      case '/choices':
        return listFilterChoices(getStationIndex(), parseInput(filterChoicesSchema, query));
      default:
        throw new ApiError({ error: 'notFound' }, `path must be / or /choices, received ${path}`);
    }
  }),
);
