import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';

import { httpStreamProbe } from '@/services/radio/http-stream-probe';
import { sendIcyStream } from '@dev/stations/icy-stream';
import { createStation } from '@test/support/create-station';

import { waitUntil } from './host/runtime';
import { startIcecast } from './support/icecast';
import {
  assertCloseTo,
  disableTimers,
  launchNativeApp,
  measureTone,
  waitForStatus,
} from './support/native-app';
import { serveStation } from './support/station-server';
import { createToneFile, TONE_AMPLITUDE } from './support/tone-file';

function createToneStream(fileName: string, contentType: string, encoderArguments: string[] = []) {
  const frames = readFileSync(createToneFile(fileName, { encoderArguments }));
  return { contentType, songs: [{ title: 'Tone', frames, bytesPerSecond: frames.length / 10 }] };
}

const MP3_STREAM = createToneStream('tone.mp3', 'audio/mpeg', ['-write_xing', '0']);

async function playStream(context, streamUrl: string) {
  const app = await launchNativeApp(context, () => ({ streamProbe: httpStreamProbe }));
  await app.stationStore
    .getState()
    .playStations([createStation('Tone', { streamUrl })], 0, 'Radio');
  return app;
}

async function assertToneIsAudible(app) {
  await waitUntil(() => app.positionStore.getState().positionMs > 200);
  assertCloseTo(await measureTone(), TONE_AMPLITUDE, 0.05);
}

test('plays from Icecast', async (context) => {
  const icecast = await startIcecast(context);

  await assertToneIsAudible(await playStream(context, icecast.streamUrl));
});

for (const title of ["A - It's Late", 'Björk - Jóga']) {
  test(`shows the title "${title}" from Icecast`, async (context) => {
    const icecast = await startIcecast(context);
    await icecast.setSongTitle(title);

    const app = await playStream(context, icecast.streamUrl);
    await waitUntil(() => app.playerStore.getState().streamTitle !== null);

    assert.equal(app.playerStore.getState().streamTitle, title);
  });
}

test('shows a title that is sent in UTF-8', async (context) => {
  const songs = [{ ...MP3_STREAM.songs[0], title: 'Кино - Звезда' }];
  const server = await serveStation(context, (request, response) =>
    sendIcyStream(request, response, { ...MP3_STREAM, songs }),
  );

  const app = await playStream(context, server.url);
  await waitUntil(() => app.playerStore.getState().streamTitle !== null);

  assert.equal(app.playerStore.getState().streamTitle, 'Кино - Звезда');
});

test('plays an AAC stream', async (context) => {
  const stream = createToneStream('tone.aac', 'audio/aac');
  const server = await serveStation(context, (request, response) =>
    sendIcyStream(request, response, stream),
  );

  await assertToneIsAudible(await playStream(context, server.url));
});

test('plays an HLS stream', async (context) => {
  const encoderArguments = ['-c:a', 'aac', '-hls_time', '3', '-hls_flags', 'omit_endlist'];
  const directory = dirname(createToneFile('live.m3u8', { encoderArguments }));
  const server = await serveStation(context, (request, response) =>
    response.end(readFileSync(join(directory, request.url))),
  );

  await assertToneIsAudible(await playStream(context, `${server.url}/live.m3u8`));
});

test('follows a redirect', async (context) => {
  const server = await serveStation(context, (request, response) => {
    if (request.url === '/live') sendIcyStream(request, response, MP3_STREAM);
    else response.writeHead(302, { Location: '/live' }).end();
  });

  await assertToneIsAudible(await playStream(context, server.url));
});

test('plays the second entry of a playlist that is served as an MP3', async (context) => {
  const server = await serveStation(context, (request, response) => {
    if (request.url === '/live') sendIcyStream(request, response, MP3_STREAM);
    else if (request.url === '/dead') response.writeHead(404).end();
    else
      response
        .setHeader('Content-Type', 'audio/mpeg')
        .end('[playlist]\nFile1=/dead\nFile2=/live\n');
  });

  await assertToneIsAudible(await playStream(context, `${server.url}/listen.mp3`));
});

test('says that an Ogg stream is unsupported', async (context) => {
  const frames = readFileSync(createToneFile('tone.ogg'));
  const stream = {
    contentType: 'application/ogg',
    songs: [{ title: 'Tone', frames, bytesPerSecond: 16_000 }],
  };
  const server = await serveStation(context, (request, response) =>
    sendIcyStream(request, response, stream),
  );

  const app = await playStream(context, server.url);
  await waitForStatus(app, 'error');

  assert.match(app.playerStore.getState().failure.message, /isn’t supported/);
});

test('retries a stalled stream exactly twice, without JavaScript timers', async (context) => {
  const server = await serveStation(context, (request, response) =>
    sendIcyStream(request, response, { ...MP3_STREAM, stallAfterSec: 1.5 }),
  );
  const app = await playStream(context, server.url);
  await waitForStatus(app, 'playing');
  disableTimers(context);

  await waitUntil(() => app.playerStore.getState().status === 'error', 60_000);

  assert.equal(server.requestedPaths.length, 3);
});
