import { metresBetween } from './geo.js';
import { inTimeOrder, MAX_AHEAD_MS, PING_EVERY_M, PING_EVERY_MS } from './pings.js';
import { isTrail, TRAIL_EVERY_MS, writeTrail } from './trail.js';

const FRESH = { last: null, since: [], mocked: false };

const essentials = ({ lat, lng, accuracy_m, recorded_at }) => ({ lat, lng, accuracy_m, recorded_at });
const timeOf = (fix) => Date.parse(fix.recorded_at);

function pingOf(fix, { since, mocked }) {
  const trail = writeTrail(fix, since);
  return { ...essentials(fix), ...((mocked || fix.mocked) && { mocked: true }), ...(isTrail(trail) && { trail }) };
}

/**
 * The ping rule: every 30 s or every 25 m, from fixes accurate to 100 m. Give it every fix that the phone reports,
 * with the `state` that it last returned (plain JSON; null at the start of a shift).
 */
export function sampleFixes(previousState, fixes) {
  let state = previousState ?? FRESH;
  const pings = [];
  for (const { ping: fix, time } of inTimeOrder(fixes)) {
    // After one fix stamped in the future, or a clock set back, waiting for time to catch up would record nothing.
    if (state.last && timeOf(state.last) - time > MAX_AHEAD_MS) state = FRESH;
    const { last, since } = state;
    const sinceKept = last ? time - timeOf(since.at(-1) ?? last) : Infinity;
    if (sinceKept <= 0) continue;

    if (!last || time - timeOf(last) >= PING_EVERY_MS || metresBetween(last, fix) >= PING_EVERY_M) {
      pings.push(pingOf(fix, state));
      state = { ...FRESH, last: essentials(fix) };
    } else {
      const mocked = state.mocked || Boolean(fix.mocked);
      state = { last, mocked, since: sinceKept >= TRAIL_EVERY_MS ? [...since, essentials(fix)] : since };
    }
  }
  return { state, pings };
}
