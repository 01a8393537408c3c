import { metresBetween } from './geo.js';
import { SILENCE_MS } from './pings.js';
import { splitWhere } from './runs.js';

/** Faster than any patrol car: the two pings cannot both be true. */
const IMPOSSIBLE_MPS = 55;
/** A leap is faster than a jog, and this many times the pace before and after it. */
const LEAP_MPS = 3;
const LEAP_OVER_PACE = 4;
const SHORTEST_LEAP_M = 40;
/** Fixes that leap away and leap back are wrong if they are as few as this. */
const LONGEST_SPIKE = 3;

const metresApart = (a, b) => metresBetween(a.ping, b.ping);
const speedOf = (a, b) => (a && b ? (metresApart(a, b) * 1000) / (b.time - a.time) : 0);

export function isImpossibleStep(a, b) {
  const beyondError = metresApart(a, b) - a.ping.accuracy_m - b.ping.accuracy_m;
  return beyondError * 1000 > IMPOSSIBLE_MPS * (b.time - a.time);
}

/** Whether the pings from `first` to `last` leap away from `before` and come back to it. */
function isSpike([earlier, before], first, last, [after, later]) {
  if (!after) return false;
  const shorterLeap = Math.min(metresApart(before, first), metresApart(last, after));
  if (shorterLeap < Math.max(SHORTEST_LEAP_M, 2 * metresApart(before, after))) return false;
  const pace = Math.min(speedOf(earlier, before), speedOf(after, later));
  return Math.min(speedOf(before, first), speedOf(last, after)) > Math.max(LEAP_MPS, LEAP_OVER_PACE * pace);
}

function withoutSpikes(entries) {
  const kept = entries.slice(0, 1);
  for (let index = 1; index < entries.length; index += 1) {
    const before = [kept.at(-2), kept.at(-1)];
    let length = LONGEST_SPIKE;
    const spans = (count) =>
      isSpike(before, entries[index], entries[index + count - 1], [entries[index + count], entries[index + count + 1]]);
    while (length > 0 && !spans(length)) length -= 1;
    if (length > 0) index += length - 1;
    else kept.push(entries[index]);
  }
  return kept;
}

/** A first or last ping has a neighbour on one side only, so it must leap further to be doubted. */
function withoutLooseEnds(entries) {
  const isLoose = (end, next, ...others) =>
    others.length === 2 &&
    metresApart(end, next) > 5 * SHORTEST_LEAP_M &&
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
