import { sql } from 'kysely';
import { nearSearchKeys } from '#rules/nearMatch.js';
import { EXPIRED_FOR, RIGHT_KINDS, covers } from '#rules/rights.js';
import { toInstant } from '#rules/time.js';
import { prepared } from '../../db/prepared.js';

export const LOCAL_SOURCE = 'local';

export const placeOf = (lot) => (lot ? { zone: lot.partner_zone_code } : null);

const candidates = prepared((scope, $) => {
  const by = (column, value, since) =>
    scope
      .selectFrom('partner_records')
      .select(['plate', 'state', 'zone', 'valid_from', 'valid_until', sql.lit(LOCAL_SOURCE).as('source')])
      .where('kind', '=', $.kind)
      .where(column, '=', value)
      .where('ends_at', '>=', since);
  return by('plate', $.plate, $.since)
    .unionAll(by('head', $.shortHead, $.at))
    .unionAll(by('tail', $.shortTail, $.at))
    .unionAll(by('head', $.longHead, $.at))
    .unionAll(by('tail', $.longTail, $.at));
});

/** The stored rights that could bear on a plate at `time`: its own, and those of plates that share one of its ends. */
export function localRights(scope, { kind, vehicle: { plate }, time }) {
  const [short, long] = nearSearchKeys(plate);
  return scope.run(candidates, {
    kind,
    plate,
    since: toInstant(time - EXPIRED_FOR[kind]),
    at: toInstant(time),
    shortHead: short.head,
    shortTail: short.tail,
    // Most plates have the same keys either way. Null matches nothing, so no row is read twice.
    longHead: long.head === short.head ? null : long.head,
    longTail: long.tail === short.tail ? null : long.tail,
  });
}

/** Whether a stored payment or permit covers the vehicle in this lot at `time` (milliseconds). */
export async function isCoveredLocally(scope, { plate, state, lot, time }) {
  if (!plate) return false;
  const vehicle = { plate, state };
  for (const kind of RIGHT_KINDS) {
    const rights = await localRights(scope, { kind, vehicle, time });
    if (rights.some((right) => covers(right, vehicle, placeOf(lot), time))) return true;
  }
  return false;
}
