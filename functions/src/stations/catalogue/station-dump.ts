import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import * as z from 'zod';

const optionalTextSchema = z.string().catch('');
const optionalCountSchema = z.int().nonnegative().catch(0);

/** The fields of Radio Browser's /json/stations that the catalogue uses. Some may be null there. */
export const dumpRowSchema = z.object({
  stationuuid: z.string().regex(/^[\w-]+$/),
  name: optionalTextSchema,
  url: optionalTextSchema,
  url_resolved: optionalTextSchema,
  favicon: optionalTextSchema,
  tags: optionalTextSchema,
  countrycode: optionalTextSchema,
  codec: optionalTextSchema,
  bitrate: optionalCountSchema,
  hls: optionalCountSchema,
  votes: optionalCountSchema,
  clickcount: optionalCountSchema,
  lastcheckok: optionalCountSchema,
});

export type DumpRow = z.infer<typeof dumpRowSchema>;

/** A dump has one JSON object a line, and is compressed if its name ends with .gz. */
export function readStationDump(dumpPath: string): DumpRow[] {
  const bytes = readFileSync(dumpPath);
  const text = new TextDecoder().decode(dumpPath.endsWith('.gz') ? gunzipSync(bytes) : bytes);
  return text.split('\n').flatMap((line, lineIndex) => {
    if (line.trim() === '') return [];
    try {
      return dumpRowSchema.parse(JSON.parse(line));
    } catch (cause) {
      throw new Error(
        `Line ${lineIndex + 1} of ${dumpPath} is not a JSON object with a stationuuid`,
        { cause },
      );
    }
  });
}

/** Replaces an earlier dump only when the new one is complete. */
export function writeStationDump(dumpPath: string, rows: readonly DumpRow[]): void {
  const text = rows.map((row) => `${JSON.stringify(row)}\n`).join('');
  const temporaryPath = `${dumpPath}.partial`;
  mkdirSync(dirname(dumpPath), { recursive: true });
  writeFileSync(temporaryPath, dumpPath.endsWith('.gz') ? gzipSync(text) : text);
  renameSync(temporaryPath, dumpPath);
}
