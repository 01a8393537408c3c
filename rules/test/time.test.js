import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HOUR, MINUTE, dayOf, formatTime, instantOfWallClock } from '../time.js';

const anyZone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const anyMinute = fc
  .integer({ min: Date.UTC(2024, 0) / MINUTE, max: Date.UTC(2036, 0) / MINUTE })
  .map((minutes) => minutes * MINUTE);
const holds = (check) => fc.assert(fc.property(anyMinute, anyZone, check), { seed: 9, numRuns: 1000 });

test('a time on the clock is that zone’s instant, also on the days that clocks change', () => {
  const cases = [
    ['2027-01-31T18:30', 'America/Los_Angeles', '2027-02-01T02:30:00.000Z'],
    ['2027-07-04T00:15', 'America/St_Johns', '2027-07-04T02:45:00.000Z'],
    ['2027-03-14T01:59', 'America/New_York', '2027-03-14T06:59:00.000Z'],
    ['2027-03-14T02:30', 'America/New_York', '2027-03-14T07:30:00.000Z'],
    ['2027-03-14T03:00', 'America/New_York', '2027-03-14T07:00:00.000Z'],
    ['2027-11-07T01:30', 'America/New_York', '2027-11-07T05:30:00.000Z'],
    ['2027-11-07T02:00', 'America/New_York', '2027-11-07T07:00:00.000Z'],
    ['2027-04-04T02:30', 'Pacific/Auckland', '2027-04-03T13:30:00.000Z'],
    ['2027-03-14', 'America/Havana', '2027-03-14T05:00:00.000Z'],
  ];
  for (const [text, zone, instant] of cases) assert.equal(instantOfWallClock(text, zone), instant, `${text} ${zone}`);
});

test('the time that an instant shows leads back to it, or to the first time that clocks showed it', () => {
  holds((ms, zone) => {
    const clockAt = (instant) => `${dayOf(instant, zone)}T${formatTime(instant, zone)}`;
    const found = Date.parse(instantOfWallClock(clockAt(ms), zone));
    assert.equal(clockAt(found), clockAt(ms));
    assert.ok(found <= ms && ms - found <= 2 * HOUR);
  });
});

test('a bare date runs from the first instant of that day to its last', () => {
  holds((ms, zone) => {
    const day = dayOf(ms, zone);
    const [start, end] = ['start', 'end'].map((edge) => Date.parse(instantOfWallClock(day, zone, edge)));
    const isInDay = [start - 1, start, end, end + 1].map((instant) => dayOf(instant, zone) === day);
    assert.deepEqual(isInDay, [false, true, true, false]);
  });
});
