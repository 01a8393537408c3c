import { metresBetween } from './geo.js';
import { SILENCE_MS } from './pings.js';
import { splitWhere } from './runs.js';
import { isTrail } from './trail.js';

/** Faster than any patrol car: the two pings cannot both be true. */
const IMPOSSIBLE_MPS = 55;
/** A leap is faster than a jog, and this many times the pace before and after it. */
const LEAP_MPS = 3;
const LEAP_OVER_PACE = 4;
const SHORTEST_LEAP_M = 35;
/** Fixes that leap away and leap back are wrong if they are as few as this. */
const LONGEST_SPIKE = 3;
/** So are more of them, if each leap was over in seconds. */
const LONGEST_HOP = 10;
const LONGEST_LEAP_S = 8;
const SHORTEST_LOOSE_END_M = 200;

const metresApart = (a, b) => metresBetween(a.ping, b.ping);
const speedOf = (a, b) => (a && b ? (metresApart(a, b) * 1000) / (b.time - a.time) : 0);

export function isImpossibleStep(a, b) {
  const beyondError = metresApart(a, b) - a.ping.accuracy_m - b.ping.accuracy_m;
  return beyondError * 1000 > IMPOSSIBLE_MPS * (b.time - a.time);
}

/** The time that a step took. A trail can show that the phone was still near the last ping seconds before. */
function secondsTaken(a, b) {
  const sinceTrail = isTrail(b.ping.trail) ? b.ping.trail.at(-1)[0] : Infinity;
  return Math.min((b.time - a.time) / 1000, sinceTrail);
}

/** Whether the pings of `away` leap from `before` and come back to it. */
function isSpike([earlier, before], away, [after, later]) {
  const [first, last] = [away[0], away.at(-1)];
  const leaps = [
    [before, first],
    [last, after],
  ].map(([a, b]) => ({ metres: metresApart(a, b), seconds: secondsTaken(a, b) }));
  const shortest = Math.max(SHORTEST_LEAP_M, 2 * metresApart(before, after));
  if (leaps.some(({ metres }) => metres < shortest)) return false;
  const slowest = Math.max(LEAP_MPS, LEAP_OVER_PACE * Math.min(speedOf(earlier, before), speedOf(after, later)));
  if (leaps.some(({ metres, seconds }) => metres / seconds <= slowest)) return false;
  // A phone indoors can hop to another Wi-Fi position and stay there. A car gets under way, and gives pings between.
  const isHop =
    leaps.every(({ seconds }) => seconds <= LONGEST_LEAP_S) &&
    away.every((one) => metresApart(first, one) < SHORTEST_LEAP_M);
  return away.length <= LONGEST_SPIKE || isHop;
}

/** How many pings from `index` on are a spike, if any. */
function spikeLength(entries, index, before) {
  if (metresApart(before[1], entries[index]) < SHORTEST_LEAP_M) return 0;
  for (let count = 1; count <= LONGEST_HOP && entries[index + count]; count += 1) {
    const [away, after] = [entries.slice(index, index + count), entries.slice(index + count, index + count + 2)];
    if (after[0].time - before[1].time > SILENCE_MS) break;
    if (isSpike(before, away, after)) return count;
  }
  return 0;
}

function withoutSpikes(entries) {
  const kept = entries.slice(0, 1);
  for (let index = 1; index < entries.length;) {
    const length = spikeLength(entries, index, [kept.at(-2), kept.at(-1)]);
    if (length === 0) kept.push(entries[index]);
    index += Math.max(1, length);
  }
  return kept;
}

/** A first or last ping has a neighbour on one side only, so it must leap further to be doubted. */
function withoutLooseEnds(entries) {
  const isLoose = (end, next, ...others) =>
    others.length === 2 &&
    metresApart(end, next) > SHORTEST_LOOSE_END_M &&
    Math.abs(speedOf(end, next)) > LEAP_OVER_PACE * Math.max(LEAP_MPS / 2, Math.abs(speedOf(next, others[1])));
  const from = isLoose(...entries.slice(0, 4)) ? 1 : 0;
  const to = isLoose(...entries.slice(-4).reverse()) ? -1 : undefined;
  return entries.slice(from, to);
}

const isBridged = (before, after) => before && after && !isImpossibleStep(before.at(-1), after[0]);

/** Of runs that cannot be joined, the longer is believed. No single fix is trusted, so none can lock the rest out. */
function withoutStrayRuns(entries) {
  const runs = splitWhere(entries, isImpossibleStep);
  const isStray = (run, index) =>
    run.at(-1).time - run[0].time < SILENCE_MS &&
    [runs[index - 1], runs[index + 1]].some((other) => other?.length > run.length) &&
    (run.length <= LONGEST_SPIKE || isBridged(runs[index - 1], runs[index + 1]));
  return runs.filter((run, index) => !isStray(run, index)).flat();
}

/** Takes `{ping, time}` entries in time order, with no silence among them, and leaves out the far-off ones. */
export const withoutOutliers = (entries) => withoutLooseEnds(withoutStrayRuns(withoutSpikes(entries)));
