import { belongsTo } from '#rules/tracking/pings.js';
import { touchShift } from './queries.js';
import { insertLookups } from './recordQueries.js';

/** Logs the lookups that were made inside the shift, each once. Gives how many were new. */
export const logLookups = (outer, shift_id, lookups) =>
  outer.transaction(async (scope) => {
    const shift = await touchShift(scope, shift_id);
    const belongs = belongsTo(shift, scope.now());
    const rows = lookups
      .filter((lookup) => !shift.is_pruned && belongs(Date.parse(lookup.looked_up_at)))
      .map((lookup) => ({ ...lookup, shift_id }));
    return { stored: rows.length > 0 ? (await insertLookups(scope, rows)).length : 0 };
  });
