import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import { toInstant } from '#rules/time.js';
import { digestOf } from '../db/secrets.js';
import { tooMany } from './errors.js';

/** Who is calling, for limits. An IPv6 customer holds a whole /64. */
export function addressOf(req) {
  if (!ipaddr.isValid(req.ip ?? '')) return 'unknown';
  const address = ipaddr.process(req.ip);
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}

function count({ db, now }, { key, windowMs }) {
  const expires_at = toInstant(now() + windowMs);
  const isFresh = sql`attempts.count = 0 or attempts.expires_at <= ${toInstant(now())}`;
  return db
    .insertInto('attempts')
    .values({ key: digestOf(key), count: 1, expires_at })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${isFresh} then 1 else attempts.count + 1 end`,
        expires_at: sql`case when ${isFresh} then excluded.expires_at else attempts.expires_at end`,
      }),
    )
    .returningAll()
    .executeTakeFirst();
}

/**
 * Runs `attempt` unless a limit is used up; an empty result is a failure. A try is counted first and given back
 * afterwards, so that guesses sent together, to one server or several, cannot slip past the limit.
 */
export async function limitFailures(context, limits, attempt) {
  const counted = [];
  let hasFailed = false;
  try {
    for (const limit of limits) {
      const row = await count(context, limit);
      counted.push(row.key);
      if (row.count > limit.max) throw tooMany(Date.parse(row.expires_at) - context.now());
    }
    const result = await attempt();
    hasFailed = !result;
    return result;
  } finally {
    for (const key of hasFailed ? [] : counted) {
      await context.db
        .updateTable('attempts')
        .set({ count: sql`count - 1` })
        .where('key', '=', key)
        .where('count', '>', 0)
        .execute();
    }
  }
}
