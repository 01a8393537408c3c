import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sampleFixes } from '../tracking/sampler.js';
import { analyse, at, eastwards, fix, near, pingsAlong, secondsIn, START } from './support/walks.js';

const figuresAlong = (points) => analyse(pingsAlong(points)).figures;
const standingAt = (x, count) => eastwards(count, 0, x);

/** A fix every 2 s up and down 30 m aisles that lie 18 m apart. */
function aisleFixes(aisles, pace) {
  return Array.from({ length: (aisles * 48) / pace / 2 + 1 }, (_, index) => {
    const [aisle, walked] = [Math.floor((index * 2 * pace) / 48), (index * 2 * pace) % 48];
    const along = Math.min(walked, 30);
    return fix(index * 2, aisle % 2 ? 30 - along : along, aisle * 18 + walked - along);
  });
}

test('drift at a standstill is not distance', () => {
  const drift = fc.array(fc.tuple(fc.integer({ min: -4, max: 4 }), fc.integer({ min: -4, max: 4 })), { minLength: 60 });
  const property = fc.property(drift, fc.integer({ min: 1, max: 10 }), (offsets, scale) => {
    const figures = figuresAlong(offsets.map(([x, y]) => [x * scale, y * scale, 8 * scale]));
    assert.deepEqual([figures.distance_m, figures.moving_s], [0, 0]);
  });
  fc.assert(property, { seed: 1 });
});

test('flipping between a good and a poor source of location is not distance', () => {
  const flips = Array.from({ length: 40 }, (_, index) => (index % 2 ? [60, 0, 80] : [0, 0, 10]));
  assert.equal(figuresAlong(flips).distance_m, 0);
});

test('a (0, 0) fix adds nothing', () => {
  const pings = pingsAlong(eastwards(21));
  near(analyse(pings.with(10, { ...pings[10], lat: 0, lng: 0 })).figures.distance_m, 600, 1);
});

test('far-off fixes add nothing, and are named', () => {
  for (const [metres, count] of [
    [150, 1],
    [900, 1],
    [900, 3],
    [9000, 1],
    [90_000, 6],
  ]) {
    const points = eastwards(31).map(([x], index) => [x, index >= 10 && index < 10 + count ? metres : 0]);
    const { figures, ignored } = analyse(pingsAlong(points));
    near(figures.distance_m, 900, 1);
    assert.deepEqual([ignored.length, ignored[0]], [count, secondsIn(300)]);
  }
});

test('one wrong fix at either end does not lock out the true ones', () => {
  for (const wrong of [
    [50_000, 0],
    [0, 700],
  ]) {
    near(figuresAlong([wrong, ...eastwards(21)]).distance_m, 600, 1);
    near(figuresAlong([...eastwards(21), wrong]).distance_m, 600, 1);
  }
});

test('a leap that no vehicle could make is not distance, and what follows it still counts', () => {
  const figures = figuresAlong([...eastwards(21), ...eastwards(21, 30, 50_000)]);
  assert.deepEqual([figures.distance_m, figures.no_signal_s], [1200, 30]);
});

test('a drive there and back is no spike', () => {
  const out = eastwards(6, 300);
  near(figuresAlong([...out, ...out.toReversed().slice(1)]).distance_m, 3000, 1);
});

test('a rest is not moving time, and is a stop', () => {
  const { figures, stops } = analyse(pingsAlong([...eastwards(10), ...standingAt(300, 21), ...eastwards(10, 30, 330)]));
  assert.deepEqual([figures.moving_s, figures.stationary_s, figures.distance_m], [600, 600, 600]);
  assert.deepEqual(
    stops.map(({ from, duration_s }) => [from, duration_s]),
    [[secondsIn(300), 600]],
  );
  near(stops[0].lng, at(300, 0).lng, 1e-6);
});

test('slow walking is not idleness', () => {
  for (const [step, accuracy] of [
    [15, 5],
    [8, 5],
    [9, 10],
    [15, 30],
  ]) {
    const figures = figuresAlong(eastwards(41, step).map(([x, y]) => [x, y, accuracy]));
    near(figures.distance_m, 40 * step, 5);
    assert.equal(figures.moving_s, 1200);
  }
});

test('the trail keeps the corners of aisles that plain pings cut', () => {
  for (const pace of [0.3, 0.6, 1.2]) {
    const { pings } = sampleFixes(null, aisleFixes(20, pace));
    const { distance_m } = analyse(pings).figures;
    near(distance_m, 960, 70);
    assert.ok(analyse(pings.map(({ trail, ...ping }) => ping)).figures.distance_m < distance_m);
  }
});

test('a trail is believed only as far as the ping rule and a walker allow', () => {
  const withTrail = (trail) => analyse(pingsAlong(standingAt(0, 21)).map((ping) => ({ ...ping, trail }))).figures;
  const dashes = [28, 24, 20, 16, 12, 8, 4].map((seconds, index) => [seconds, index % 2 ? 24 : -24, 0, 3]);
  for (const trail of [dashes, [[15, 500, 0, 3]], [[90, 20, 0, 3]], [[15, 'x', 0, 3]], 'nonsense']) {
    assert.equal(withTrail(trail).distance_m, 0);
  }
});

test('a silence is no signal: neither idleness nor distance', () => {
  const pings = [...pingsAlong(eastwards(11)), ...pingsAlong(eastwards(11, 30, 900), START + 601_000)];
  const { figures, silences, timeline } = analyse(pings);
  assert.deepEqual([figures.no_signal_s, figures.stationary_s, figures.distance_m], [301, 0, 600]);
  assert.deepEqual(
    timeline.map(({ state }) => state),
    ['moving', 'no_signal', 'moving'],
  );
  near(silences[0].end.lng, at(900, 0).lng, 1e-6);
});

test('a walk across the date line is measured the short way round', () => {
  const pings = pingsAlong(eastwards(11)).map((ping, n) => ({ ...ping, lng: ((359.9985 + n * 0.0003) % 360) - 180 }));
  near(analyse(pings).figures.distance_m, 266, 2);
});

test('a still phone that hops to another Wi-Fi position and back has not moved', () => {
  const fixes = Array.from({ length: 600 }, (_, n) => fix(n * 2, n > 300 && n < 400 ? 50 : 0, 0, 15));
  assert.equal(analyse(sampleFixes(null, fixes).pings).figures.distance_m, 0);
});
