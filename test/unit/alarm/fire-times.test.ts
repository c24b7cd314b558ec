import * as fc from 'fast-check';

import { getNextFireTime } from '@/domain/alarm/fire-times';
import { DAY_MS } from '@/domain/clock/durations';
import { formatTimeOfDay } from '@/domain/clock/format-time';

const EVERY_DAY = 0b1111111;
const QUARTER_HOUR_MS = 900_000;

/** Zones with their clock changes of 2027: at midnight, of 30 minutes, and in both hemispheres. */
const CLOCK_CHANGES = [
  ['Europe/Berlin', '2027-03-28'],
  ['Europe/Berlin', '2027-10-31'],
  ['America/Los_Angeles', '2027-03-14'],
  ['America/St_Johns', '2027-11-07'],
  ['America/Santiago', '2027-04-04'],
  ['America/Santiago', '2027-09-05'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Australia/Lord_Howe', '2027-10-03'],
  ['Pacific/Chatham', '2027-09-26'],
  ['Asia/Kathmandu', '2027-01-01'],
  ['Pacific/Kiritimati', '2028-02-29'],
];

function getNextFireText(time: string, days: number, afterText: string) {
  const fireAt = getNextFireTime({ time, days }, Date.parse(afterText), 'Europe/Berlin');
  return new Date(fireAt).toISOString().slice(0, 16);
}

/** Steps through time until the local clock first reaches `time` on a matching day. */
function searchNextFireTime({ time, days }, afterMs: number, timeZone: string) {
  const { format } = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const reachedDates = new Set();
  for (let timeMs = afterMs - (afterMs % DAY_MS) - 2 * DAY_MS; ; timeMs += QUARTER_HOUR_MS) {
    const [date, localTime] = format(timeMs).split(' ');
    if (localTime < time || reachedDates.has(date)) continue;
    reachedDates.add(date);
    const dayBit = [64, 1, 2, 4, 8, 16, 32][new Date(date).getUTCDay()];
    if (timeMs > afterMs && (days === 0 || days & dayBit)) return timeMs;
  }
}

test.each([
  ['later today', 0, '2027-01-11T06:59+01:00', '2027-01-11T06:00'],
  ['tomorrow from the alarm time itself', 0, '2027-01-11T07:00+01:00', '2027-01-12T06:00'],
  ['Monday from Friday on weekdays', 0b0011111, '2027-01-15T08:00+01:00', '2027-01-18T06:00'],
  ['in a week with one repeat day', 0b0000001, '2027-01-11T08:00+01:00', '2027-01-18T06:00'],
])('07:00 is %s', (_name, days, afterText, expectedText) => {
  expect(getNextFireText('07:00', days, afterText)).toBe(expectedText);
});

test('02:30 on 2027-03-28 in Berlin is just after the skipped hour', () => {
  expect(getNextFireText('02:30', EVERY_DAY, '2027-03-27T22:00Z')).toBe('2027-03-28T01:00');
});

test('02:30 on 2027-10-31 in Berlin does not recur in the repeated hour', () => {
  expect(getNextFireText('02:30', EVERY_DAY, '2027-10-31T00:30Z')).toBe('2027-11-01T01:30');
});

test('getNextFireTime equals a search of the local clock in every time zone', () => {
  const hour = fc.oneof(fc.constantFrom(23, 0, 1, 2, 3), fc.nat(23));
  const time = fc
    .tuple(hour, fc.constantFrom('00', '15', '30', '45'))
    .map((parts) => parts.join(':').padStart(5, '0'));
  const property = fc.property(
    fc.record({ time, days: fc.nat(EVERY_DAY) }),
    fc.constantFrom(...CLOCK_CHANGES),
    fc.integer({ min: -2 * DAY_MS, max: DAY_MS }),
    (alarm, [timeZone, date], offsetMs) => {
      const afterMs = Date.parse(date) + offsetMs;
      expect(getNextFireTime(alarm, afterMs, timeZone)).toBe(
        searchNextFireTime(alarm, afterMs, timeZone),
      );
    },
  );

  fc.assert(property, { seed: 20_270_328, numRuns: 1000 });
});

test.each([
  [0, 5, false, '12:05 am'],
  [12, 0, false, '12:00 pm'],
  [19, 30, false, '7:30 pm'],
  [7, 0, true, '07:00'],
])(
  'hour %d, minute %d with uses24HourClock %s reads %s',
  (hour, minute, uses24HourClock, expectedText) => {
    expect(formatTimeOfDay({ hour, minute }, { timeZone: 'UTC', uses24HourClock })).toBe(
      expectedText,
    );
  },
);
