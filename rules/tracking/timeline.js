import { splitWhere } from './runs.js';

const SHORTEST_STOP_MS = 2 * 60_000;
const ACTIVE_WITHIN_MS = 2 * 60_000;

const iso = (time) => new Date(time).toISOString();
const spanOf = ({ from, to }) => ({ from: iso(from), to: iso(to) });
const tidy = (place) => place && { lat: +place.lat.toFixed(7), lng: +place.lng.toFixed(7) };
const lengthOf = (span) => span.to - span.from;

export const secondsIn = (spans) => Math.round(spans.reduce((sum, span) => sum + lengthOf(span), 0) / 1000);

/** Moving time, and any other time within 2 minutes of a lookup or violation, as spans that do not overlap. */
export function activeSpans(legs, workTimes, from, to) {
  const around = (time) => ({
    from: Math.max(from, time - ACTIVE_WITHIN_MS),
    to: Math.min(to, time + ACTIVE_WITHIN_MS),
  });
  const spans = [...legs.filter((leg) => leg.state === 'moving'), ...workTimes.map(around)];
  const merged = [];
  for (const span of spans.filter((one) => lengthOf(one) > 0).sort((a, b) => a.from - b.from)) {
    const last = merged.at(-1);
    if (last && span.from <= last.to) last.to = Math.max(last.to, span.to);
    else merged.push({ from: span.from, to: span.to });
  }
  return merged;
}

function pathOf(legs) {
  const path = [];
  let reached;
  for (const { from, to, start, end } of legs.filter((leg) => leg.state !== 'no_signal')) {
    if (from !== reached) path.push({ ...tidy(start), recorded_at: iso(from) });
    path.push({ ...tidy(end), recorded_at: iso(to) });
    reached = to;
  }
  return path;
}

/** What a map and a replay draw of the legs. */
export function describeLegs(legs) {
  const periods = splitWhere(legs, (a, b) => a.state !== b.state).map((run) => ({
    ...run[0],
    to: run.at(-1).to,
    end: run.at(-1).end,
    place: run.reduce((longest, leg) => (lengthOf(leg) > lengthOf(longest) ? leg : longest)).start,
  }));
  const isStop = (period) => period.state === 'stationary' && lengthOf(period) >= SHORTEST_STOP_MS;
  return {
    path: pathOf(legs),
    timeline: periods.map((period) => ({ state: period.state, ...spanOf(period) })),
    stops: periods
      .filter(isStop)
      .map((stop) => ({ ...tidy(stop.place), ...spanOf(stop), duration_s: secondsIn([stop]) })),
    silences: legs
      .filter((leg) => leg.state === 'no_signal')
      .map((silence) => ({ ...spanOf(silence), start: tidy(silence.start), end: tidy(silence.end) })),
  };
}
