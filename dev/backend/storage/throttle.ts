import { setTimeout as delay } from 'node:timers/promises';

const SLICES_PER_SECOND = 10;

export type Throttle = (source: AsyncIterable<Buffer>) => AsyncIterable<Buffer>;

/** Returns a pipeline step. It reads the rate for each slice, so a transfer follows a change. */
export function createThrottle(getBytesPerSecond: () => number | undefined): Throttle {
  return async function* (source) {
    for await (const chunk of source) {
      let offset = 0;
      while (offset < chunk.length) {
        const rate = getBytesPerSecond();
        const sliceLength = rate ? Math.ceil(rate / SLICES_PER_SECOND) : chunk.length;
        const slice = chunk.subarray(offset, offset + sliceLength);
        offset += slice.length;
        if (rate) await delay((1000 * slice.length) / rate);
        yield slice;
      }
    }
  };
}
