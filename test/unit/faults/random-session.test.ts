import fc from 'fast-check';
import range from 'lodash/range';

import { advanceTime } from '@test/support/playback';

import { COMMANDS } from './random-session/commands';
import {
  assertOneAudibleTrack,
  assertSettledState,
  assertValidQueues,
  countAudibleSounds,
} from './random-session/invariants';
import { startSession } from './random-session/session';

// The player draws its shuffle seed with this function, which cannot be seeded.
jest.mock('lodash/random', () => () => 1);

const COMMAND_COUNT = 2000;
const FIRST_SEED = Number(process.env.SESSION_SEED ?? 1);
const SEEDS = range(FIRST_SEED, FIRST_SEED + Number(process.env.SESSION_COUNT ?? 1));

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(COMMANDS)),
  numbers: fc.tuple(fc.nat(), fc.nat()),
  /** How soon the next command follows. Null waits until no work is pending. */
  microtaskCount: fc.option(fc.nat(60), { freq: 2 }),
});

async function runStep(session, { name, numbers, microtaskCount }) {
  await COMMANDS[name](session, ...numbers);
  if (microtaskCount === null) {
    await advanceTime(session.app);
    await assertSettledState(session);
  } else {
    for (let index = 0; index < microtaskCount; index++) await Promise.resolve();
  }
  assertOneAudibleTrack(session);
  assertValidQueues(session);
}

test.each(SEEDS)(
  'the invariants hold after each of 2,000 random commands: seed %i',
  async (seed) => {
    const steps = fc.sample(stepArbitrary, { seed, numRuns: COMMAND_COUNT, unbiased: true });
    const session = await startSession();
    let audibleStepCount = 0;

    for (const [index, step] of steps.entries()) {
      await runStep(session, step).catch((cause) => {
        const recentNames = steps.slice(Math.max(0, index - 9), index + 1).map(({ name }) => name);
        throw new Error(`Step ${index} failed after ${recentNames.join(', ')}`, { cause });
      });
      if (countAudibleSounds(session) > 0) audibleStepCount++;
    }

    // A session that stayed silent would prove nothing.
    expect(audibleStepCount).toBeGreaterThan(200);
  },
);
