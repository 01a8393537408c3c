import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { analyseShift } from '../tracking/analyseShift.js';
import { isOutsideLot } from '../tracking/coverage.js';
import { knownFigure } from '../tracking/figures.js';
import { analyse, at, eastwards, fix, near, pingsAlong, rectangle, secondsIn, START } from './support/walks.js';

const LOT = rectangle(0, 0, 300, 100);
const lookupAt = (seconds) => ({ id: `lookup-${seconds}`, looked_up_at: secondsIn(seconds) });
const violation = (status, seconds = 0) => ({ status, issued_at: secondsIn(seconds) });

const metres = fc.oneof(
  { weight: 9, arbitrary: fc.integer({ min: -60, max: 60 }) },
  fc.integer({ min: -9e4, max: 9e4 }),
);
const anyPings = fc.array(
  fc
    .tuple(fc.integer({ min: -5, max: 130 }), metres, metres, fc.nat(110))
    .map(([n, ...rest]) => fix(n * 29.5, ...rest)),
  { size: 'medium' },
);

test('order and repeats of pings change nothing', () => {
  const shuffled = anyPings.chain((pings) =>
    fc.tuple(fc.constant(pings), fc.shuffledSubarray([...pings, ...pings], { minLength: 2 * pings.length })),
  );
  const shift = { seconds: 3600, boundary: LOT };
  const property = fc.property(shuffled, ([pings, mixed]) =>
    assert.deepEqual(analyse(mixed, shift), analyse(pings, shift)),
  );
  fc.assert(property, { seed: 1 });
});

test('every second is moving, stationary or no signal, whatever the pings', () => {
  const property = fc.property(anyPings, (pings) => {
    const { figures, timeline, tallies } = analyse(pings, { seconds: 3600, boundary: LOT });
    assert.ok(Object.values(tallies).every((tally) => Number.isInteger(tally) && tally >= 0));
    assert.equal(figures.moving_s + figures.stationary_s + figures.no_signal_s, 3600);
    assert.deepEqual(
      [...timeline.map(({ from }) => from), secondsIn(3600)],
      [secondsIn(0), ...timeline.map(({ to }) => to)],
    );
  });
  fc.assert(property, { seed: 1 });
});

test('of two pings at one instant the more accurate counts', () => {
  const pings = pingsAlong(eastwards(3));
  assert.equal(analyse([fix(60, 90, 0, 6), ...pings]).figures.distance_m, 60);
});

test('active time is moving time and the 2 minutes around work, counted once', () => {
  const pings = pingsAlong([...eastwards(10), ...eastwards(51, 0, 300)]);
  const lookups = [lookupAt(60), lookupAt(900), lookupAt(900), lookupAt(960), lookupAt(5000)];
  const { figures } = analyse(pings, { lookups, violations: [violation('open', 1790)] });
  assert.deepEqual([figures.lookups, figures.active_s], [3, 300 + 300 + 130]);
});

test('void violations are left out of the rate and stand beside it', () => {
  const violations = ['open', 'paid', 'disputed', 'dismissed', 'void'].map((status) => violation(status));
  const { figures } = analyse([], { seconds: 7200, violations });
  const { violations_per_hour, void_rate, dismissal_rate } = figures;
  assert.deepEqual([figures.violations, violations_per_hour, void_rate, dismissal_rate], [4, 2, 0.2, 0.25]);
});

test('a figure that lacks data is unknown, not zero', () => {
  const { figures, missed } = analyse([], { seconds: 3600, boundary: LOT });
  for (const name of ['distance_m', 'moving_s', 'active_s', 'in_lot_s', 'lot_coverage', 'void_rate']) {
    assert.equal(knownFigure(figures, name), null, name);
  }
  assert.deepEqual([missed, knownFigure(figures, 'signal_coverage'), knownFigure(figures, 'violations')], [null, 0, 0]);
  assert.equal(knownFigure(analyse([], { seconds: 60 }).figures, 'violations_per_hour'), null);
});

test('an open shift is measured up to now, and never past 12 hours', () => {
  const lengthAfter = (hours) =>
    analyseShift({ shift: { started_at: secondsIn(0), ended_at: null }, pings: [], now: START + hours * 3_600_000 });
  assert.deepEqual(
    [-1, 1, 20].map((hours) => lengthAfter(hours).figures.duration_s),
    [0, 3600, 43_200],
  );
});

test('a walk down one side covers 20 m of the lot, and the rest is missed', () => {
  const { figures, missed } = analyse(pingsAlong(eastwards(21)), { boundary: LOT });
  near(figures.lot_coverage, 0.2, 0.01);
  near(figures.in_lot_s, 310, 10);
  assert.equal(missed.coordinates.length, 1);
  near(Math.min(...missed.coordinates[0][0].map(([, lat]) => lat)), at(0, 20).lat, 1e-5);
});

test('a hole in the lot is not the lot', () => {
  const ring = { type: 'Polygon', coordinates: [...LOT.coordinates, ...rectangle(0, 20, 300, 80).coordinates] };
  near(analyse(pingsAlong(eastwards(11)), { boundary: ring }).figures.lot_coverage, 0.5, 0.02);
  assert.ok(isOutsideLot(fix(0, 150, 50), ring));
});

test('an officer is outside the lot only beyond the error of the fix', () => {
  const positions = [fix(0, 50, 50), fix(0, 50, -8), fix(0, 50, -30, 60), fix(0, 50, -30), null];
  assert.deepEqual(
    positions.map((position) => isOutsideLot(position, LOT)),
    [false, false, false, true, false],
  );
});

test('hours are cut on the local clock, and add up to the shift', () => {
  const { hours } = analyse(pingsAlong(eastwards(121)), { lookups: [lookupAt(2000)], zoneOffsetMs: 5.5 * 3_600_000 });
  assert.deepEqual(hours, [
    { from: START - 1_800_000, duration_s: 1800, active_s: 1800, distance_m: 1800, lookups: 0, violations: 0 },
    { from: START + 1_800_000, duration_s: 1800, active_s: 1800, distance_m: 1800, lookups: 1, violations: 0 },
  ]);
});

test('mock locations are counted', () => {
  const pings = pingsAlong(eastwards(5));
  assert.equal(analyse(pings.with(2, { ...pings[2], mocked: true })).figures.mocked_pings, 1);
});

test('the share of the lot is the same in the first seconds of a shift as later', () => {
  const after = (seconds) => analyse([fix(0, 150, 50)], { seconds, boundary: LOT }).figures.lot_coverage;
  for (const seconds of [3, 20, 300]) near(after(seconds), (Math.PI * 20 ** 2) / (300 * 100), 0.005);
});
