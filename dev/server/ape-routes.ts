import { createReadStream, createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { pathToFileURL } from 'node:url';

import { type Request, type Response, Router } from 'express';

import { buildApeCli } from '@dev/node/build-ape-decoder';
import { nodeApeDecoder } from '@dev/node/node-ape-decoder';

async function sendDecodedFile(request: Request, response: Response): Promise<void> {
  const abortController = new AbortController();
  response.on('close', () => abortController.abort());
  const directory = await mkdtemp(join(tmpdir(), 'duskdial-ape-'));
  const inputUrl = pathToFileURL(join(directory, 'input.ape'));
  const outputUrl = pathToFileURL(join(directory, 'output.wav'));
  try {
    await pipeline(request, createWriteStream(inputUrl));
    await nodeApeDecoder.decodeFile({
      inputUri: inputUrl.href,
      outputUri: outputUrl.href,
      startSec: Number(request.query.startSec ?? 0),
      signal: abortController.signal,
    });
    await pipeline(createReadStream(outputUrl), response.type('wav'));
  } catch (error) {
    if (!response.headersSent)
      response
        .status(422)
        .type('text')
        .send((error as Error).message);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

/** POST /decode?startSec= takes an APE file, and answers with WAV or with the decoder's error. */
export function createApeRouter(): Router {
  buildApeCli().catch((error: Error) =>
    console.error(`APE playback is off in the preview. ${error.message}`),
  );
  return Router().post('/decode', sendDecodedFile);
}
