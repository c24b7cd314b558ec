// Sends labelled queries to the emulated searchStations and counts the hits. See docs/radio.md.
import { readFileSync } from 'node:fs';

import * as z from 'zod';

import { getFunctionsUrl } from '@dev/backend/emulator-config';
import { DEV_HOST } from '@dev/server/listen-host';
import type { SearchStationsResponse } from '@functions/stations/station-api-types';

const queriesSchema = z.array(
  z.object({
    query: z.string(),
    filters: z.record(z.string(), z.string()).optional(),
    expectedNamePattern: z.string(),
  }),
);

async function fetchFirstNames(parameters: Record<string, string>): Promise<string[]> {
  const query = new URLSearchParams({ ...parameters, limit: '5' });
  const response = await fetch(`${getFunctionsUrl(DEV_HOST)}/searchStations?${query}`);
  if (!response.ok) throw new Error(`searchStations?${query} answered ${await response.text()}`);
  const { stations } = (await response.json()) as SearchStationsResponse;
  return stations.map(({ name }) => name);
}

async function checkQueries(queriesPath: string | undefined): Promise<void> {
  if (!queriesPath) throw new Error('Usage: check-station-search.ts <queries.json>');
  const queries = queriesSchema.parse(JSON.parse(readFileSync(queriesPath, 'utf8')));
  let hitCount = 0;
  for (const { query, filters, expectedNamePattern } of queries) {
    const names = await fetchFirstNames({ query, ...filters });
    if (names.some((name) => new RegExp(expectedNamePattern, 'iu').test(name))) hitCount++;
    else console.log(`Missed "${query}": ${names.join(' | ')}`);
  }
  console.log(`${hitCount} of ${queries.length} queries hit`);
}

checkQueries(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
