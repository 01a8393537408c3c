import { setImmediate as nextTurn } from 'node:timers/promises';
import { toInstant } from '#rules/time.js';
import { isOutsideLot } from '#rules/tracking/coverage.js';
import { freshnessOf } from '#rules/tracking/freshness.js';
import { MAX_SHIFT_MS } from '#rules/tracking/shiftTime.js';
import { namedShifts } from '../shifts/queries.js';
import { presentShift } from '../shifts/shift.js';
import { listBoundaries, listRevisions, withNewestPing } from './queries.js';

const MARKERS_A_READ = 200;

function markerOf(row, boundary, now) {
  const { id, officer_id, full_name, lot_id, lot_name, tracking, started_at, ended_at } = presentShift(row, now);
  const { lat, lng, accuracy_m, recorded_at, mocked } = row;
  const position = recorded_at && !ended_at ? { lat, lng, accuracy_m, recorded_at, mocked: Boolean(mocked) } : null;
  return {
    ...{ shift_id: id, officer_id, full_name, lot_id, lot_name, tracking, started_at, ended_at, position },
    freshness: freshnessOf(position, now),
    outside_lot: isOutsideLot(position, boundary),
  };
}

/** The operator's open shifts, as a map from id to revision. */
export async function openRevisions({ db, now }, operatorId) {
  const rows = await listRevisions(db, operatorId, toInstant(now() - MAX_SHIFT_MS));
  return new Map(rows.map(({ id, revision }) => [id, revision]));
}

export async function markersOf({ db, now }, operatorId, shiftIds) {
  const markers = [];
  for (let from = 0; from < shiftIds.length; from += MARKERS_A_READ) {
    if (from > 0) await nextTurn();
    const rows = await withNewestPing(namedShifts(db, operatorId), shiftIds.slice(from, from + MARKERS_A_READ));
    const lots = await listBoundaries(db, operatorId, [...new Set(rows.map((row) => row.lot_id))]);
    const boundaries = new Map(lots.map(({ id, boundary }) => [id, boundary]));
    markers.push(...rows.map((row) => markerOf(row, boundaries.get(row.lot_id), now())));
  }
  return markers;
}

export async function liveMarkers(context, operatorId) {
  const markers = await markersOf(context, operatorId, [...(await openRevisions(context, operatorId)).keys()]);
  return markers.filter((marker) => !marker.ended_at);
}

/**
 * Gives a function that returns the markers that changed since its last call, ended shifts included. It reads the
 * database rather than listening for events, so it sees every server's writes, and only once they are committed.
 */
export function followMarkers(context, operatorId) {
  let seen = new Map();
  return async () => {
    const open = await openRevisions(context, operatorId);
    const changed = [...new Set([...seen.keys(), ...open.keys()])].filter((id) => seen.get(id) !== open.get(id));
    const markers = await markersOf(context, operatorId, changed);
    seen = open;
    return markers;
  };
}
