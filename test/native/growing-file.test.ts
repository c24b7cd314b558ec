import { appendFileSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { openGrowingFileSource } from '@/services/playback/growing-file-source';

import { setRenderSpeed, waitUntil } from './host/runtime';
import { assertCloseTo, launchNativeApp } from './support/native-app';
import { createToneFile } from './support/tone-file';

/** Plays a file of which `writtenFraction` has arrived. `completeWrite` appends the rest. */
async function playPartialFile(context, { format, durationSec, writtenFraction }) {
  const app = await launchNativeApp(context);
  const { audioOutput, cacheStorage } = app.context;
  context.after(audioOutput.acquire());
  const bytes = readFileSync(createToneFile(`tone.${format}`, { durationSec }));
  const initialByteCount = Math.round(bytes.length * writtenFraction);
  const events = [];
  let completeWrite;

  async function writeFile({ path, onProgress }) {
    const fileUrl = new URL(cacheStorage.getUri(path));
    appendFileSync(fileUrl, bytes.subarray(0, initialByteCount));
    onProgress({ endSec: durationSec * writtenFraction });
    await new Promise((resolve) => (completeWrite = resolve));
    appendFileSync(fileUrl, bytes.subarray(initialByteCount));
    onProgress({ endSec: durationSec });
  }

  const source = await openGrowingFileSource(
    app.context,
    { kind: 'download', cacheKey: 'tone', format, writeFile },
    {
      destination: audioOutput.context.destination,
      startPositionSec: 0,
      signal: context.signal,
      onEvent: (event) => events.push(event),
    },
  );
  source.start();
  setRenderSpeed(durationSec / 2);
  const waitForEvent = (type) => waitUntil(() => events.at(-1)?.type === type);
  return { source, events, completeWrite, waitForEvent };
}

for (const [format, durationSec] of [
  ['flac', 8],
  ['wav', 8],
  ['mp3', 8],
  ['ogg', 8],
  ['opus', 50],
]) {
  const options = { format, durationSec, writtenFraction: 0.65 };

  test(`${format} plays to its end after catching up with the writer`, async (context) => {
    const { events, completeWrite, waitForEvent } = await playPartialFile(context, options);
    await waitForEvent('buffering');

    completeWrite();
    await waitForEvent('ended');

    assertCloseTo(events.findLast(({ type }) => type === 'position').positionSec, durationSec, 0.3);
  });

  test(`${format} continues from a seek past the written part`, async (context) => {
    const { source, events, completeWrite, waitForEvent } = await playPartialFile(context, options);
    source.seek(durationSec - 1);
    events.length = 0;

    completeWrite();
    await waitForEvent('ended');

    assertCloseTo(events.find(({ type }) => type === 'position').positionSec, durationSec - 1, 0.3);
  });
}
