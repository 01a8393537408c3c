import { tzOffset } from '@date-fns/tz';
import { toInstant } from '#rules/time.js';
import { giveWay } from '../../turns.js';
import { analyse } from './analyst.js';
import { findForAnalysis, listViolations, saveFigures } from './figureQueries.js';
import { listLookups, pingsAfter } from './recordQueries.js';
import { presentShift } from './shift.js';

const PINGS_A_READ = 500;
const FIRST_INSTANT = '0001-01-01T00:00:00.000Z';

/** How long a request may spend bringing stale figures up to date. */
export const REFRESH_BUDGET_MS = 1500;

async function readPings(scope, shift_id) {
  const pings = [];
  for (;;) {
    const after = pings.at(-1)?.recorded_at ?? FIRST_INSTANT;
    const page = await scope.run(pingsAfter, { shift_id, after, limit: PINGS_A_READ });
    pings.push(...page);
    if (page.length < PINGS_A_READ) return pings;
    await giveWay();
  }
}

async function recordsOf(scope, row) {
  const now = scope.now();
  // A finished shift keeps the boundary that it was walked in, so that redrawing a lot rewrites nobody's figures.
  const boundary = row.final_boundary ?? row.boundary;
  return {
    shift: presentShift(row, now),
    lot: { id: row.lot_id, name: row.lot_name, boundary },
    pings: await readPings(scope, row.id),
    lookups: await listLookups(scope, row.id),
    violations: await listViolations(scope, row.id),
    kept: row.is_pruned ? { tallies: row.tallies, hours: row.hours } : null,
    zoneOffsetMs: tzOffset(row.timezone, new Date(row.started_at)) * 60_000,
    now,
  };
}

/** The reply of `GET /shifts/:id/route`, as JSON text. */
export async function routeJsonOf(scope, id) {
  const row = await findForAnalysis(scope, id);
  return (await analyse(await recordsOf(scope, row), true)).routeJson;
}

/** Works a shift's figures out afresh and stores them. A change that arrives meanwhile leaves the shift stale. */
export async function refreshFigures(scope, id) {
  const row = await findForAnalysis(scope, id);
  const records = await recordsOf(scope, row);
  const { tallies, hours } = await analyse(records, false);
  const figures = {
    computed_at: toInstant(records.now),
    tallies,
    hours,
    final_boundary: row.ended_at && records.lot.boundary,
  };
  await scope.transaction((scope) => saveFigures(scope, row, figures));
  return figures;
}
