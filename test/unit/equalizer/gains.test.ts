import {
  getClippingGuardDb,
  getOutputGainDb,
  getOverlapHeadroomDb,
} from '@/domain/equalizer/attenuation';
import { formatDecibels } from '@/domain/equalizer/format';
import { eqGainsSchema, getDraggedGainDb } from '@/domain/equalizer/gains';
import { FREE_PRESETS, PREMIUM_PRESETS } from '@/domain/equalizer/presets';
import { createGains, MAXIMUM_GAINS } from '@test/support/equalizer';

describe('the clipping guard', () => {
  test.each([
    [{ bands: [3, 7], bass: 4 }, -7],
    [{ bands: [3], bass: 9 }, -9],
    [{ bands: [-12], treble: 2.5 }, -2.5],
  ])('offsets the highest positive gain of %j', (gains, expectedDb) => {
    expect(getClippingGuardDb(createGains(gains))).toBe(expectedDb);
  });

  test('does not amplify when every gain is negative', () => {
    expect(getClippingGuardDb({ bands: Array(10).fill(-3), bass: -3, treble: -3 })).toBeCloseTo(0);
  });
});

describe('the overlap headroom', () => {
  test('is 0 dB for a single band', () => {
    expect(getOverlapHeadroomDb(createGains({ bands: { 5: 12 } }), 44_100)).toBeCloseTo(0);
  });

  test('does not amplify when cuts lower the peak below the guard', () => {
    expect(getOverlapHeadroomDb(createGains({ bands: [-12, 6, -12] }), 44_100)).toBeCloseTo(0);
  });

  test('removes what neighbouring boosts add beyond the guard', () => {
    const gains = createGains({ bands: [6, 5, 4, 2], bass: 6 });

    expect(getOverlapHeadroomDb(gains, 44_100)).toBeCloseTo(-7.1, 1);
  });
});

test('the output is −28 dB with everything at the maximum', () => {
  expect(getOutputGainDb(MAXIMUM_GAINS, 44_100)).toBeCloseTo(-28, 1);
});

describe('a drag', () => {
  test('moves in steps of 0.5 dB', () => {
    expect(getDraggedGainDb(3, 1.4)).toBe(4.5);
  });

  test.each([
    [100, 12],
    [-100, -12],
  ])('of %d dB stops at %d dB', (travelDb, expectedDb) => {
    expect(getDraggedGainDb(3, travelDb)).toBe(expectedDb);
  });

  test.each([-3, -3.8, -4.6])('from +3 dB is held by the detent after %d dB', (travelDb) => {
    expect(getDraggedGainDb(3, travelDb)).toBe(0);
  });

  test('reaches the step next to the detent', () => {
    expect(getDraggedGainDb(0, -1.2)).toBe(-0.5);
  });
});

test.each([
  [2, '+2 dB'],
  [-7.19, '−7.2 dB'],
  [-0.001, '0 dB'],
])('the gain %d reads "%s"', (gainDb, expectedText) => {
  expect(formatDecibels(gainDb)).toBe(expectedText);
});

test('every built-in preset has gains that can be stored', () => {
  const presets = [...FREE_PRESETS, ...PREMIUM_PRESETS];

  expect(presets.filter((preset) => !eqGainsSchema.safeParse(preset).success)).toEqual([]);
});
