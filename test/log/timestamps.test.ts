/** @jest-environment ./test/support/time-zone-environment.js */
import * as fc from 'fast-check';
import { formatDayAndTime, localTimestamp, withWallClock } from '~/lib/sightings/timestamps';

const OREGON = 'America/Los_Angeles';
const MAINE = 'America/New_York';
const ZONES = [OREGON, MAINE, 'America/Phoenix', 'UTC', 'Asia/Kathmandu', 'Pacific/Kiritimati'];

describe.each(ZONES)('in %s', (zone) => {
  beforeEach(() => globalThis.travelTo(zone));

  test('a timestamp keeps its instant', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1e9, max: 2e9 }), (seconds) => {
        expect(Date.parse(localTimestamp(new Date(seconds * 1000)))).toBe(seconds * 1000);
      }),
      { seed: 1017 },
    );
  });

  test('a time reads as it did where it was noted, even in an hour that is skipped here', () => {
    expect(formatDayAndTime('2026-12-31T23:00:00-08:00')).toBe('Dec 31, 2026, 11:00\u00a0PM');
    expect(formatDayAndTime('2026-03-08T02:30:00-07:00')).toBe('Mar 8, 2026, 2:30\u00a0AM');
  });
});

test('the hour that happens twice in the fall is told apart', () => {
  globalThis.travelTo(OREGON);
  expect(localTimestamp(new Date('2026-11-01T08:30Z'))).toBe('2026-11-01T01:30:00-07:00');
  expect(localTimestamp(new Date('2026-11-01T09:30Z'))).toBe('2026-11-01T01:30:00-08:00');
});

test.each`
  rule                                      | zone      | from                           | to
  ${'keeps the seconds if nothing changed'} | ${MAINE}  | ${'2026-10-12T23:00:41-07:00'} | ${'2026-10-12T23:00:41-07:00'}
  ${'keeps the zone of a faraway sighting'} | ${MAINE}  | ${'2026-10-12T23:00:41-07:00'} | ${'2026-10-12T22:15:00-07:00'}
  ${'follows daylight saving at home'}      | ${OREGON} | ${'2026-10-12T23:00:00-07:00'} | ${'2026-01-05T10:00:00-08:00'}
  ${'accepts the hour skipped in spring'}   | ${OREGON} | ${'2026-03-09T12:00:00-07:00'} | ${'2026-03-08T02:30:00-07:00'}
  ${'stays in the repeated hour'}           | ${OREGON} | ${'2026-11-01T01:30:00-08:00'} | ${'2026-11-01T01:45:00-08:00'}
`('resetting the clock $rule', ({ zone, from, to }) => {
  globalThis.travelTo(zone);
  expect(withWallClock(from, to.slice(0, 'yyyy-mm-ddThh:mm'.length))).toBe(to);
});
