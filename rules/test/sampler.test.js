import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { freshnessOf } from '../tracking/freshness.js';
import { metresBetween } from '../tracking/geo.js';
import { sampleFixes } from '../tracking/sampler.js';
import { fix, secondsIn, START } from './support/walks.js';

const everySecond = (count, pace) => Array.from({ length: count }, (_, second) => fix(second, second * pace, 0));
const secondsOf = ({ pings }) => pings.map((ping) => (Date.parse(ping.recorded_at) - START) / 1000);

const wanderings = fc
  .array(fc.tuple(fc.integer({ min: 1, max: 40 }), fc.integer({ min: -15, max: 15 }), fc.nat(130)), { size: 'medium' })
  .map((steps) => {
    let [second, x] = [0, 0];
    return steps.map(([wait, stride, accuracy]) => fix((second += wait), (x += stride), 0, accuracy));
  });

test('a standing officer pings every 30 s', () => {
  assert.deepEqual(secondsOf(sampleFixes(null, everySecond(100, 0))), [0, 30, 60, 90]);
});

test('a moving officer pings every 25 m', () => {
  assert.deepEqual(secondsOf(sampleFixes(null, everySecond(30, 2.6))), [0, 10, 20]);
});

test('fixes worse than 100 m, at (0, 0) or with impossible values are dropped', () => {
  const faults = [{ accuracy_m: 101 }, { accuracy_m: -1 }, { lat: 0, lng: 0 }, { lat: 91 }, { lng: NaN }];
  const fixes = faults.map((fault, index) => ({ ...fix(index * 30, 0, 0), ...fault }));
  assert.deepEqual(secondsOf(sampleFixes(null, [...fixes, null, fix(200, 0, 0, 100)])), [200]);
});

test('a fix stamped in the future does not stop the pings after it', () => {
  const { state } = sampleFixes(null, [fix(7200, 0, 0)]);
  assert.deepEqual(secondsOf(sampleFixes(state, everySecond(40, 0))), [0, 30]);
});

test('a mock location between two pings marks the next ping only', () => {
  const fixes = everySecond(61, 0).map((one, second) => ({ ...one, mocked: second === 2 }));
  assert.deepEqual(
    sampleFixes(null, fixes).pings.map((ping) => ping.mocked),
    [undefined, true, undefined],
  );
});

test('the pings are exactly those of the rule', () => {
  const isDue = (last, next) =>
    !last || Date.parse(next.recorded_at) - Date.parse(last.recorded_at) >= 30_000 || metresBetween(last, next) >= 25;
  const property = fc.property(wanderings, (fixes) => {
    const expected = [];
    for (const next of fixes) if (next.accuracy_m <= 100 && isDue(expected.at(-1), next)) expected.push(next);
    assert.deepEqual(
      sampleFixes(null, fixes).pings.map(({ trail, ...ping }) => ping),
      expected,
    );
  });
  fc.assert(property, { seed: 1 });
});

test('saving the state as JSON between batches changes no ping', () => {
  const property = fc.property(wanderings, fc.nat(50), (fixes, cut) => {
    const first = sampleFixes(null, fixes.slice(0, cut));
    const second = sampleFixes(JSON.parse(JSON.stringify(first.state)), fixes.slice(cut));
    assert.deepEqual([...first.pings, ...second.pings], sampleFixes(null, fixes).pings);
  });
  fc.assert(property, { seed: 1 });
});

test('a marker is green under 2 minutes, amber up to 10, then grey', () => {
  const colourAt = (seconds) => freshnessOf({ recorded_at: secondsIn(0) }, START + seconds * 1000);
  assert.deepEqual([119, 120, 600, 601].map(colourAt), ['green', 'amber', 'amber', 'grey']);
  assert.equal(freshnessOf(null, START), 'none');
});
