import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, statSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { Request, Response } from 'express';

import type { Throttle } from './throttle';

export interface Transfer {
  request: Request;
  response: Response;
  /** The file that holds the object. */
  path: string;
  throttle: Throttle;
}

async function hashFile(path: string): Promise<string> {
  const hash = createHash('md5');
  await pipeline(createReadStream(path), hash);
  return hash.digest('base64');
}

/** As on S3, the object appears only when the whole body has arrived and matches its Content-MD5. */
export async function receiveObject({
  request,
  response,
  path,
  throttle,
}: Transfer): Promise<void> {
  const temporaryPath = `${path}.${randomUUID()}`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await pipeline(request, throttle, createWriteStream(temporaryPath));
    const isIntact = (await hashFile(temporaryPath)) === request.get('Content-MD5');
    if (isIntact) await rename(temporaryPath, path);
    response.status(isIntact ? 200 : 400).end();
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** Answers a GET or a HEAD, for the whole object or for one byte range. */
export async function sendObject({ request, response, path, throttle }: Transfer): Promise<void> {
  const byteCount = statSync(path, { throwIfNoEntry: false })?.size;
  if (byteCount === undefined) {
    response.status(404).end();
    return;
  }
  const ranges = request.range(byteCount);
  if (ranges === -1) {
    response.status(416).set('Content-Range', `bytes */${byteCount}`).end();
    return;
  }

  const range = Array.isArray(ranges) ? ranges[0] : undefined;
  if (range) {
    response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${byteCount}`);
  }
  response.set({
    'Accept-Ranges': 'bytes',
    'Content-Length': range ? range.end - range.start + 1 : byteCount,
    'Content-Type': 'application/octet-stream',
  });
  if (request.method === 'HEAD') response.end();
  else await pipeline(createReadStream(path, range), throttle, response);
}
