import { join } from 'node:path';

import { type Request, Router, static as serveStatic } from 'express';

import { sendIcyStream } from './icy-stream';
import { readAacSongs, readMp3Songs } from './songs';

const STALL_AFTER_SEC = 8;

function getStreamUrl(request: Request<{ index: string }>, kind: 'mp3' | 'dead'): string {
  return `http://${request.host}${request.baseUrl}/${kind}/${Number(request.params.index)}`;
}

/** Serves the streams and logos of the dev stations. `index` selects the first song. */
export function createStationRouter(): Router {
  const mp3Songs = readMp3Songs();
  const aacSongs = readAacSongs();
  return Router()
    .use('/logos', serveStatic(join(__dirname, 'logos')))
    .get('/mp3/:index', (request, response) => {
      const startIndex = Number(request.params.index) % mp3Songs.length;
      const songs = [...mp3Songs.slice(startIndex), ...mp3Songs.slice(0, startIndex)];
      sendIcyStream(request, response, { contentType: 'audio/mpeg', songs });
    })
    .get('/aac/:index', (request, response) => {
      sendIcyStream(request, response, { contentType: 'audio/aac', songs: aacSongs });
    })
    .get('/redirect/:index', (request, response) => response.redirect(getStreamUrl(request, 'mp3')))
    .get('/pls/:index', (request, response) => {
      const entries = `File1=${getStreamUrl(request, 'dead')}\nFile2=${getStreamUrl(request, 'mp3')}`;
      response.type('audio/x-scpls').send(`[playlist]\n${entries}\nNumberOfEntries=2\n`);
    })
    .get('/m3u/:index', (request, response) => {
      response.type('audio/x-mpegurl').send(`#EXTM3U\n${getStreamUrl(request, 'mp3')}\n`);
    })
    .get('/stalling/:index', (request, response) => {
      sendIcyStream(request, response, {
        contentType: 'audio/mpeg',
        songs: mp3Songs,
        stallAfterSec: STALL_AFTER_SEC,
      });
    })
    .get('/dead/:index', (_request, response) => response.sendStatus(503))
    .get('/page/:index', (_request, response) => response.send('<h1>Not a stream</h1>'));
}
