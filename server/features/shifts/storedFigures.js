import { setImmediate as nextTurn } from 'node:timers/promises';
import { tzOffset } from '@date-fns/tz';
import { toInstant } from '#rules/time.js';
import { analyse } from './analyst.js';
import { findForAnalysis, listViolations, saveFigures } from './figureQueries.js';
import { listLookups, listPings } from './recordQueries.js';
import { presentShift } from './shift.js';

const PINGS_A_READ = 500;

/** How long a request may spend bringing stale figures up to date. */
export const REFRESH_BUDGET_MS = 1500;

async function readPings(db, shift) {
  const pings = [];
  for (;;) {
    const page = await listPings(db, shift, pings.at(-1)?.recorded_at, PINGS_A_READ);
    pings.push(...page);
    if (page.length < PINGS_A_READ) return pings;
    await nextTurn();
  }
}

async function recordsOf(db, row, now) {
  // A finished shift keeps the boundary that it was walked in, so that redrawing a lot rewrites nobody's figures.
  const boundary = row.final_boundary ?? row.boundary;
  return {
    shift: presentShift(row, now),
    lot: { id: row.lot_id, name: row.lot_name, boundary },
    pings: await readPings(db, row),
    lookups: await listLookups(db, row),
    violations: await listViolations(db, row),
    kept: row.is_pruned ? { tallies: row.tallies, hours: row.hours } : null,
    zoneOffsetMs: tzOffset(row.timezone, new Date(row.started_at)) * 60_000,
    now,
  };
}

/** The reply of `GET /shifts/:id/route`, as JSON text. */
export async function routeJsonOf({ db, now }, { operator_id, id }) {
  const row = await findForAnalysis(db, operator_id, id);
  return (await analyse(await recordsOf(db, row, now()), true)).routeJson;
}

/** Works a shift's figures out afresh and stores them. A change that arrives meanwhile leaves the shift stale. */
export async function refreshFigures({ db, now }, { operator_id, id }) {
  const row = await findForAnalysis(db, operator_id, id);
  const records = await recordsOf(db, row, now());
  const { tallies, hours } = await analyse(records, false);
  const figures = {
    computed_at: toInstant(records.now),
    tallies,
    hours,
    final_boundary: row.ended_at && records.lot.boundary,
  };
  await db.transaction().execute((trx) => saveFigures(trx, row, figures));
  return figures;
}
