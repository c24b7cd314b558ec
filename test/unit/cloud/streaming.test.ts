import { fetchChunks } from '@/services/cloud/fetch-chunks';
import { createFakeScheduler } from '@test/fakeScheduler';
import { setOnline } from '@test/support/account';
import {
  downloadTrack,
  findTrack,
  launchWithCloudTracks,
  playVisibleTracks,
} from '@test/support/cloud';
import { startHttpServer } from '@test/support/http-server';
import { listStoredPaths } from '@test/support/import';
import { seedTracks } from '@test/support/library';
import { advanceTime, getAudibleTitles } from '@test/support/playback';

test('a cloud track streams', async () => {
  const app = await launchWithCloudTracks(['A']);

  await playVisibleTracks(app, 'A');

  expect(getAudibleTitles(app)).toEqual(['A']);
});

test('offline, playback skips to a downloaded track', async () => {
  const app = await launchWithCloudTracks(['A', 'B']);
  await downloadTrack(app, 'B');
  await setOnline(app, false);

  await playVisibleTracks(app, 'A');

  expect(getAudibleTitles(app)).toEqual(['B']);
});

test('a failed stream does not mark the track as unplayable', async () => {
  const app = await launchWithCloudTracks(['A']);
  app.services.mediaStore.setMode('offline');

  await playVisibleTracks(app, 'A');

  expect(app.playerStore.getState().failure?.reason).toBe('network');
  expect((await findTrack(app, 'A')).availability).toBe('available');
});

test('a stream whose URL never arrives fails after 15 seconds, without a JavaScript timer', async () => {
  const app = await launchWithCloudTracks(['A']);
  app.services.mediaStore.getStreamUrl = () => new Promise(() => {});

  await playVisibleTracks(app, 'A');
  await advanceTime(app, 15_000);

  expect(app.playerStore.getState().failure?.message).toBe('The server took too long to answer.');
});

describe('clearing the cache', () => {
  test('keeps only the stream that is playing', async () => {
    const app = await launchWithCloudTracks(['A', 'B']);
    await playVisibleTracks(app, 'A');
    await playVisibleTracks(app, 'B');
    expect(await app.context.playbackCache.getByteCount()).toBe(64);

    await app.context.playbackCache.clearFiles();

    expect(await app.context.playbackCache.getByteCount()).toBe(32);
  });

  test('keeps imports and downloads', async () => {
    const app = await launchWithCloudTracks(['A']);
    const { uri } = await downloadTrack(app, 'A');
    await seedTracks(app, ['Local']);

    await app.context.playbackCache.clearFiles();

    expect(await listStoredPaths(app, ['downloads', 'tracks'])).toEqual([uri, 'tracks/Local.flac']);
  });
});

describe('fetchChunks', () => {
  /** The first response stops after "dusk". `interrupt` receives it once that has arrived. */
  async function fetchInterruptedText({
    scheduler = createFakeScheduler(),
    interrupt,
    resumeStatus = 206,
  }) {
    let firstResponse;
    let text = '';
    const url = await startHttpServer(({ headers }, response) => {
      if (headers.range === 'bytes=4-') return response.writeHead(resumeStatus).end('dial');
      firstResponse = response;
      response.writeHead(200, { 'Content-Length': 8 }).write('dusk');
    });
    await fetchChunks({
      fetch,
      scheduler,
      url,
      onChunk(chunk) {
        text += Buffer.from(chunk);
        if (text === 'dusk') interrupt(firstResponse);
      },
    });
    return text;
  }

  test('resumes a dropped connection at the next byte', async () => {
    expect(await fetchInterruptedText({ interrupt: (response) => response.destroy() })).toBe(
      'duskdial',
    );
  });

  test('resumes a connection that stalls for 15 seconds', async () => {
    const scheduler = createFakeScheduler();

    const text = await fetchInterruptedText({
      scheduler,
      interrupt: () => scheduler.advanceTime(15_000),
    });

    expect(text).toBe('duskdial');
  });

  test('fails if the server ignores the range', async () => {
    const result = fetchInterruptedText({
      interrupt: (response) => response.destroy(),
      resumeStatus: 200,
    });

    await expect(result).rejects.toMatchObject({ reason: 'server' });
  });
});
