import mapValues from 'lodash/mapValues';

import { createDatabase } from '@/services/database/database';
import { flushPromises } from '@test/fakeScheduler';
import type { TestServices } from '@test/support/test-app';

/**
 * Wraps the storage of `services` so that a test can kill the app that uses `overrides`. From the
 * kill on, no call reaches the storage or settles, so none of the app's clean-up runs.
 */
export function createKillableStorage({ database, fileStorage, keyValueStorage }: TestServices) {
  let remainingCallCount = Infinity;
  let signalKill;
  const kill = new Promise((resolve) => (signalKill = resolve));

  function guardMethods(service: object) {
    return mapValues(service, (method) => (...parameters) => {
      if (--remainingCallCount >= 0) return method(...parameters);
      signalKill();
      return new Promise(() => {});
    });
  }

  return {
    overrides: {
      database: createDatabase(guardMethods(database)),
      fileStorage: { ...guardMethods(fileStorage), getUri: fileStorage.getUri },
      keyValueStorage: guardMethods(keyValueStorage),
    },

    /** Resolves to false if `operation` needed no more than `callCount` calls. */
    async killAfterCalls(callCount: number, operation: () => unknown) {
      remainingCallCount = callCount;
      await Promise.race([operation(), kill]);
      await flushPromises();
      // SQLite does this when it next opens the file. It fails if no transaction was open.
      await Promise.allSettled([database.executeScript('ROLLBACK')]);
      return remainingCallCount < 0;
    },
  };
}
