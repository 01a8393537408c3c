import { parentPort } from 'node:worker_threads';
import { analyseShift } from '#rules/tracking/analyseShift.js';
import { figuresOf } from '#rules/tracking/figures.js';

const pingOf = ({ mocked, trail, ...ping }) => ({
  ...ping,
  ...(mocked && { mocked: true }),
  ...(trail && { trail: JSON.parse(trail) }),
});

/** Once the raw records are gone, only what follows from the violations can still change. */
function revised(kept, analysis) {
  const { issued, voided, dismissed } = analysis.tallies;
  const tallies = { ...kept.tallies, issued, voided, dismissed };
  const hours = kept.hours.map((hour, index) => ({ ...hour, violations: analysis.hours[index]?.violations ?? 0 }));
  return { ...analysis, tallies, hours, figures: figuresOf(tallies), timeline: [], silences: [] };
}

function routeOf(
  { shift, lot, pings, lookups, violations, kept },
  { tallies: _tallies, hours: _hours, ignored, ...analysis },
) {
  const farOff = new Set(ignored);
  const marked = pings.map((ping) => (farOff.has(ping.recorded_at) ? { ...ping, ignored: true } : ping));
  return { shift, lot, pings: marked, lookups, violations, pruned: Boolean(kept), ...analysis };
}

parentPort.on('message', ({ id, records, withRoute }) => {
  try {
    const read = { ...records, pings: records.pings.map(pingOf) };
    const fresh = analyseShift({ ...read, boundary: read.lot.boundary });
    const analysis = read.kept ? revised(read.kept, fresh) : fresh;
    const routeJson = withRoute && JSON.stringify(routeOf(read, analysis));
    parentPort.postMessage({ id, result: { tallies: analysis.tallies, hours: analysis.hours, routeJson } });
  } catch (error) {
    parentPort.postMessage({ id, error });
  }
});
