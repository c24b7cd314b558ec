import { PlaybackError } from '@/domain/playback/playback-error';
import { openGrowingFileSource } from '@/services/playback/growing-file-source';
import { flushPromises } from '@test/fakeScheduler';

import { createCache } from './create-cache';

const DURATION_SEC = 100;
const NETWORK_ERROR = new PlaybackError('network', 'The connection was reset');

/** Opens a download whose progress and whose readers' events the test supplies. */
async function openDownload(format = 'flac') {
  const abortController = new AbortController();
  const events = [];
  const readers = [];
  let write;
  const openSource = jest.fn(async (_location, request) => {
    readers.push({ ...request, start: jest.fn(), pause() {}, seek: jest.fn(), close: jest.fn() });
    return readers.at(-1);
  });
  const writeFile = (task) =>
    new Promise((resolve, reject) => (write = { ...task, resolve, reject }));
  const opening = openGrowingFileSource(
    { ...createCache(), audioSourceFactory: { openSource } },
    { kind: 'download', cacheKey: 'track', format, writeFile },
    { startPositionSec: 0, signal: abortController.signal, onEvent: (event) => events.push(event) },
  );
  await flushPromises();

  const addFlush = (action) => async (value?) => {
    action(value);
    await flushPromises();
  };
  return {
    abortController,
    events,
    opening,
    openSource,
    readers,
    write,
    getOpenPositions: () => readers.map(({ startPositionSec }) => startPositionSec),
    writeUntil: addFlush((endSec) => write.onProgress({ endSec })),
    completeWrite: addFlush(() => {
      write.onProgress({ endSec: DURATION_SEC });
      write.resolve();
    }),
    failWrite: addFlush(() => write.reject(NETWORK_ERROR)),
    emitPosition: addFlush((positionSec) =>
      readers.at(-1).onEvent({ type: 'position', positionSec }),
    ),
    emitEnded: addFlush(() => readers.at(-1).onEvent({ type: 'ended' })),
  };
}

/** Starts playing with 40 seconds written. */
async function playDownload(format?) {
  const download = await openDownload(format);
  await download.writeUntil(40);
  const source = await download.opening;
  source.start();
  return { ...download, source };
}

describe('opening', () => {
  test.each([
    ['flac', 2.9, 0],
    ['flac', 3, 1],
    ['opus', 29, 0],
    ['opus', 30, 1],
    ['m4a', 99, 0],
    ['ape', 99, 0],
  ])('%s with %d s written opens %d readers', async (format, endSec, expectedCount) => {
    const { readers, writeUntil } = await openDownload(format);

    await writeUntil(endSec);

    expect(readers).toHaveLength(expectedCount);
  });

  test('M4A opens when it is complete', async () => {
    const { readers, completeWrite } = await openDownload('m4a');

    await completeWrite();

    expect(readers).toHaveLength(1);
  });

  test('uses the URI that the producer supplies', async () => {
    const { opening, openSource, write } = await openDownload();

    write.onProgress({ endSec: 40, uri: 'blob:snapshot' });
    await opening;

    expect(openSource.mock.calls[0][0].uri).toBe('blob:snapshot');
  });

  test('is retried with more data after a partial file fails to open', async () => {
    const { openSource, readers, writeUntil } = await openDownload();
    openSource.mockRejectedValueOnce(new Error('openFileSource failed'));
    await writeUntil(10);

    await writeUntil(13);

    expect(readers).toHaveLength(1);
  });

  test('rejects with the error of a producer that wrote nothing', async () => {
    const { opening, write } = await openDownload();

    write.reject(NETWORK_ERROR);

    await expect(opening).rejects.toBe(NETWORK_ERROR);
  });

  test('aborts the producer when the request is aborted', async () => {
    const { abortController, write } = await openDownload();

    abortController.abort();

    expect(write.signal.aborted).toBe(true);
  });
});

describe('catching up', () => {
  test('reports buffering before the data runs out', async () => {
    const { emitPosition, events } = await playDownload();

    await emitPosition(39.25);

    expect(events).toEqual([{ type: 'buffering' }]);
  });

  test('resumes at the same position when more is written', async () => {
    const { emitPosition, getOpenPositions, writeUntil } = await playDownload();
    await emitPosition(39.25);

    await writeUntil(43);

    expect(getOpenPositions()).toEqual([0, 39.25]);
  });

  test('does not resume after a pause', async () => {
    const { emitPosition, readers, source, writeUntil } = await playDownload();
    await emitPosition(39.25);

    source.pause();
    await writeUntil(43);

    expect(readers[1].start).not.toHaveBeenCalled();
  });

  test('waits for more data when a reader ends before the estimate', async () => {
    const { emitEnded, emitPosition, events } = await playDownload();
    await emitPosition(20);

    await emitEnded();

    expect(events.at(-1)).toEqual({ type: 'buffering' });
  });

  test('reopens Opus before the length that it was opened with', async () => {
    const { completeWrite, emitPosition, getOpenPositions } = await playDownload('opus');
    await completeWrite();

    await emitPosition(39.25);

    expect(getOpenPositions()).toEqual([0, 39.25]);
  });

  test('is not confused with the end of the track', async () => {
    const { completeWrite, emitEnded, emitPosition, events } = await playDownload();
    await completeWrite();
    await emitPosition(99.8);

    await emitEnded();

    expect(events.at(-1)).toEqual({ type: 'ended' });
  });

  test('reports a failed write only after the written part has played', async () => {
    const { emitPosition, events, failWrite } = await playDownload();
    await failWrite();

    await emitPosition(38);
    await emitPosition(39.25);

    expect(events.map(({ type }) => type)).toEqual(['position', 'buffering', 'failed']);
  });
});

describe('a seek', () => {
  test('past the written part opens no reader', async () => {
    const { getOpenPositions, source, writeUntil } = await playDownload();

    source.seek(70);
    await writeUntil(72);

    expect(getOpenPositions()).toEqual([0]);
  });

  test('supersedes an earlier seek that is still waiting', async () => {
    const { getOpenPositions, source, writeUntil } = await playDownload();

    source.seek(70);
    source.seek(60);
    await writeUntil(80);

    expect(getOpenPositions()).toEqual([0, 60]);
  });

  test('closes the reader of an earlier seek that was still opening', async () => {
    const { readers, source } = await playDownload();

    source.seek(10);
    source.seek(20);
    await flushPromises();

    expect(readers[1].close).toHaveBeenCalled();
  });

  test('that restarts an Ogg reader from 0 reports buffering', async () => {
    const { emitPosition, events, source } = await playDownload('ogg');
    source.seek(30);
    await flushPromises();

    await emitPosition(0.25);

    expect(events).toEqual([{ type: 'buffering' }]);
  });

  test('in a file that was opened complete uses the same reader', async () => {
    const { completeWrite, opening, readers } = await openDownload('m4a');
    await completeWrite();

    (await opening).seek(70);

    expect(readers[0].seek).toHaveBeenCalledWith(70);
  });
});
