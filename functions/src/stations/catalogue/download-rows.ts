import { setTimeout as sleep } from 'node:timers/promises';

import * as z from 'zod';

import { type DumpRow, dumpRowSchema } from './station-dump';

const USER_AGENT = 'Duskdial/1.0 (station catalogue download)';
const REQUEST_TIMEOUT_MS = 120_000;
const MAX_ATTEMPT_COUNT = 4;

export interface DownloadOptions {
  /** The origin of a Radio Browser server. */
  serverUrl: string;
  pageSize: number;
  /** Doubles after each failed attempt. */
  retryDelayMs: number;
  onProgress(rowCount: number): void;
}

async function fetchPage(url: URL): Promise<DumpRow[]> {
  const response = await fetch(url, {
    headers: { 'User-Agent': USER_AGENT },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`The server answered with status ${response.status}`);
  const result = z.array(dumpRowSchema).safeParse(await response.json());
  if (!result.success) throw new Error('The response is not an array of stations');
  return result.data;
}

async function fetchPageWithRetries(url: URL, retryDelayMs: number): Promise<DumpRow[]> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await fetchPage(url);
    } catch (cause) {
      if (attemptCount === MAX_ATTEMPT_COUNT) {
        throw new Error(`GET ${url} failed ${attemptCount} times: ${(cause as Error).message}`, {
          cause,
        });
      }
      await sleep(retryDelayMs * 2 ** (attemptCount - 1));
    }
  }
}

/** Requests pages until one has no new row, because a server may return fewer rows than `pageSize`. */
export async function downloadRows(options: DownloadOptions): Promise<DumpRow[]> {
  const { serverUrl, pageSize, retryDelayMs, onProgress } = options;
  const rowsById = new Map<string, DumpRow>();
  let offset = 0;
  for (;;) {
    const path = `/json/stations?limit=${pageSize}&offset=${offset}&order=stationuuid`;
    const rows = await fetchPageWithRetries(new URL(path, serverUrl), retryDelayMs);
    // A station that is added during the download shifts later pages, which then repeat a row.
    if (rows.every((row) => rowsById.has(row.stationuuid))) break;
    rows.forEach((row) => rowsById.set(row.stationuuid, row));
    offset += rows.length;
    onProgress(rowsById.size);
  }
  if (rowsById.size === 0) throw new Error(`serverUrl ${serverUrl} listed no stations`);
  return [...rowsById.values()];
}
