import { setImmediate as waitForNextTick } from 'node:timers/promises';

// Jest blocks the event loop while it transforms a file, and meanwhile the servers close idle
// connections. Two ticks include a poll phase, so fetch discards those sockets instead of using one.
beforeAll(async () => {
  await waitForNextTick();
  await waitForNextTick();
});
