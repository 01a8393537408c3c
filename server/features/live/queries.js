import { sql } from 'kysely';
import { isAmong } from '../../db/engines.js';
import { prepared } from '../../db/prepared.js';

export const openShifts = prepared((scope, $) =>
  scope
    .selectFrom('shifts')
    .select(['id', 'revision'])
    .where('ended_at', 'is', null)
    .where('started_at', '>', $.startedAfter),
);

const newestInstant = (query) =>
  query
    .selectFrom('pings as newest')
    .select('newest.recorded_at')
    .whereRef('newest.operator_id', '=', 'shifts.operator_id')
    .whereRef('newest.shift_id', '=', 'shifts.id')
    .orderBy('newest.recorded_at', 'desc')
    .limit(sql.lit(1));

/** Shifts with their newest ping, which the pings' key finds in one step however many there are. */
export const withNewestPing = prepared((scope, $) =>
  scope
    .selectFrom('shifts')
    .leftJoin('pings', (join) =>
      join
        .onRef('pings.operator_id', '=', 'shifts.operator_id')
        .onRef('pings.shift_id', '=', 'shifts.id')
        .on('pings.recorded_at', '=', newestInstant),
    )
    .select(['id', 'officer_id', 'lot_id', 'tracking', 'started_at', 'ended_at'])
    .select(scope.selectFrom('users').select('full_name').whereRef('users.id', '=', 'officer_id').as('full_name'))
    .select(['lat', 'lng', 'accuracy_m', 'recorded_at', 'mocked'])
    .where(isAmong(scope.db, 'id', $.ids)),
);

export const lotsAmong = prepared((scope, $) =>
  scope
    .selectFrom('lots')
    .select(['id', 'name', 'boundary'])
    .where(isAmong(scope.db, 'id', $.ids)),
);
