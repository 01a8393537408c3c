import { metresBetween, planeAt } from '@lotwarden/rules/tracking/geo.js';
import fc from 'fast-check';
import { trackingGapOf } from '../components/figures/catalogue';
import { standingOf } from '../components/live/officerStatus';
import { gather, placeInView } from '../components/map/gather';
import { axisTop, barsByDay } from '../components/productivity/bars';
import { presetsOn, rangeErrors, rangeFrom } from '../components/productivity/ranges';
import { createReplayClock } from '../components/route/replayClock';
import { shapeOf, wayTo } from '../components/route/routeShape';
import { mergePositions } from '../store/live/merge';
import { matchesWords } from '../utils/search';

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 4, numRuns: 60 });
const ORIGIN = { lat: 37.78, lng: -122.41 };
const { toPosition } = planeAt(ORIGIN);
const START = Date.parse('2026-05-04T15:00:00Z');
const instant = (seconds) => new Date(START + seconds * 1000).toISOString();
const ping = (x, seconds, more) => ({
  ...toPosition({ x, y: 0 }),
  accuracy_m: 5,
  recorded_at: instant(seconds),
  ...more,
});

describe('grouping pins', () => {
  const view = { center: ORIGIN, width: 400, height: 400, metresPerPoint: 1 };
  const room = { width: 50, height: 50 };
  const inView = fc.record({ x: fc.integer({ min: -200, max: 200 }), y: fc.integer({ min: -200, max: 200 }) });

  test('everyone in view is in one group, and no two groups touch', () => {
    check(fc.array(inView, { maxLength: 300, size: 'max' }), (points) => {
      const groups = gather(placeInView(points, toPosition, view), room);
      expect(groups.flatMap((group) => group.items)).toHaveLength(points.length);
      const touch = (a, b) => a !== b && Math.abs(a.x - b.x) < room.width && Math.abs(a.y - b.y) < room.height;
      expect(groups.some((a) => groups.some((b) => touch(a, b)))).toBe(false);
    });
  });

  test('one who is crowded out joins the nearest group, not the first', () => {
    const placed = placeInView(
      [0, 60, 45].map((x) => ({ x, y: 0 })),
      toPosition,
      view,
    );
    expect(gather(placed, room).map(({ items }) => items.map(({ x }) => x))).toEqual([[0], [60, 45]]);
  });

  test('those far out of view get no pin', () => {
    expect(placeInView([{ x: 5000, y: 0 }], toPosition, view)).toEqual([]);
  });
});

describe('pushed positions', () => {
  const item = (name, seconds, more) => ({ shift_id: name, full_name: name, position: ping(0, seconds), ...more });

  test('the newest position wins in any order of arrival', () => {
    check(fc.array(fc.nat(1000), { minLength: 1 }), (times) => {
      const [merged] = mergePositions(
        [],
        times.map((seconds) => item('A', seconds)),
      );
      expect(merged.position.recorded_at).toBe(instant(Math.max(...times)));
    });
  });

  test('newcomers are placed by name, ended shifts leave, and the rest are untouched', () => {
    const resting = item('Officer 10', 0);
    const updates = [item('Officer 9', 0), item('Officer 2', 5, { ended_at: instant(6) }), item('Officer 2', 5)];
    const merged = mergePositions([item('Officer 2', 0), resting], updates);
    expect(merged.map((one) => one.full_name)).toEqual(['Officer 9', 'Officer 10']);
    expect(merged[1]).toBe(resting);
  });
});

test('an officer is redrawn only when their colour, age or shift changes', () => {
  const item = { started_at: instant(0), position: ping(0, 0) };
  const after = (seconds) => standingOf(item, START + seconds * 1000);
  const first = after(5);
  expect(after(55)).toBe(first);
  expect(after(125)).toMatchObject({ freshness: 'amber', age: '2 min', open: true });
  expect(after(12 * 3600)).toMatchObject({ freshness: 'grey', open: false });
});

test('a name is found by its words in any order, with or without accents', () => {
  expect(['Señor Officer 2', 'Officer 2'].filter(matchesWords(' officer  senor'))).toEqual(['Señor Officer 2']);
});

describe('the replay clock', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('runs at its speed, stops at the end, and plays again from the start', () => {
    const clock = createReplayClock(START, START + 120_000);
    clock.play();
    jest.advanceTimersByTime(1000);
    expect((clock.read().at - START) / 60_000).toBeCloseTo(1, 1);
    jest.advanceTimersByTime(5000);
    expect(clock.read()).toMatchObject({ at: START + 120_000, playing: false });
    clock.play();
    expect(clock.read()).toMatchObject({ at: START, playing: true });
  });

  test('stays where it is put, inside a shift that turns out shorter', () => {
    const clock = createReplayClock(START, START + 120_000);
    clock.play();
    clock.seek(START + 90_000);
    jest.advanceTimersByTime(1000);
    expect(clock.read().at).toBe(START + 90_000);
    clock.endAt(START + 60_000);
    expect(clock.read().at).toBe(START + 60_000);
  });
});

test.each([
  [{ pings: 90, active_s: 600, signal_coverage: 0.95 }, null],
  [{ pings: 1, active_s: 0, signal_coverage: 0.02 }, 'Partly tracked'],
  [{ pings: 0, active_s: 600, signal_coverage: 0 }, 'Not tracked'],
])('figures of %j are marked %s', (figures, mark) => {
  expect(trackingGapOf(figures)).toBe(mark);
});

describe('a route on the map', () => {
  const shape = shapeOf({
    pings: [ping(0, 10), ping(30, 40), ping(9000, 50, { ignored: true }), ping(60, 70), ping(200, 900), ping(230, 930)],
    silences: [{ from: instant(70), to: instant(900) }],
    timeline: [],
    violations: [],
  });
  const metresAlong = (seconds) => metresBetween(ORIGIN, wayTo(shape, START + seconds * 1000, 0).position);

  test('the line leaves out a far-off fix and breaks at a silence', () => {
    expect(shape.runs.map((run) => run.points.length)).toEqual([3, 2]);
    expect(shape.gaps.map((gap) => gap.map((point) => point.time))).toEqual([[START + 70_000, START + 900_000]]);
  });

  test('the replay moves between pings, and guesses nothing before them or in a silence', () => {
    expect(wayTo(shape, START, 0)).toBeNull();
    expect(metresAlong(25)).toBeCloseTo(15, 1);
    expect(metresAlong(800)).toBeCloseTo(60, 1);
    expect(metresAlong(5000)).toBeCloseTo(230, 1);
  });
});

describe('report periods', () => {
  const dayAfter = (days) => new Date(Date.UTC(2024, 0, 1 + days)).toISOString().slice(0, 10);

  test('bars hold every day of any range once', () => {
    check(fc.nat(400), fc.nat(2500), fc.uniqueArray(fc.nat(2500)), (first, length, offsets) => {
      const days = offsets
        .filter((offset) => offset <= length)
        .map((offset) => ({ date: dayAfter(first + offset), lookups: 1 }));
      const { bars } = barsByDay(days, { from: dayAfter(first), to: dayAfter(first + length) }, 'lookups');
      expect(bars.reduce((sum, bar) => sum + bar.value, 0)).toBe(days.length);
      expect(bars.length).toBeLessThanOrEqual(62);
    });
  });

  test('a day without location is unknown, which differs from a day off', () => {
    const days = [{ date: '2026-05-04', pings: 0, distance_m: 0 }];
    const { bars } = barsByDay(days, { from: '2026-05-04', to: '2026-05-05' }, 'distance_m');
    expect(bars).toMatchObject([
      { worked: true, value: null },
      { worked: false, value: null },
    ]);
  });

  test('an axis holds its tallest bar', () => {
    check(fc.nat(1e8), fc.constantFrom(1, 60, 1000, 3600), (tallest, unit) => axisTop(tallest, unit) >= tallest);
  });

  test('last month is whole, also on the 31st after a leap February', () => {
    expect(presetsOn('2024-03-31')).toContainEqual({ label: 'Last month', from: '2024-02-01', to: '2024-02-29' });
  });

  test('a wrong range is named in the form, and in an address gives the last seven days', () => {
    expect(rangeErrors({ from: '2026-05-04', to: '2026-05-03' })).toHaveProperty('to');
    expect(rangeFrom({ from: '2026-02-30', to: 'soon' }, '2026-05-04')).toEqual({
      from: '2026-04-28',
      to: '2026-05-04',
    });
  });
});
