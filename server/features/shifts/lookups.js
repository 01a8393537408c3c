import { belongsTo } from '#rules/tracking/pings.js';
import { touchShift } from './queries.js';
import { insertLookups } from './recordQueries.js';

/** Logs the lookups that were made inside the shift, each once. Gives how many were new. */
export const logLookups = ({ db, now }, { operator_id, id: shift_id }, lookups) =>
  db.transaction().execute(async (trx) => {
    const shift = await touchShift(trx, operator_id, shift_id);
    const belongs = belongsTo(shift, now());
    const rows = lookups
      .filter((lookup) => !shift.is_pruned && belongs(Date.parse(lookup.looked_up_at)))
      .map(({ id, plate, state, looked_up_at }) => ({
        operator_id,
        shift_id,
        id,
        plate,
        state,
        looked_up_at: looked_up_at,
      }));
    return { stored: rows.length > 0 ? (await insertLookups(trx, rows)).length : 0 };
  });
