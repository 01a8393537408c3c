const openShifts = (db, operatorId, startedAfter) =>
  db
    .selectFrom('shifts')
    .where('shifts.operator_id', '=', operatorId)
    .where('shifts.ended_at', 'is', null)
    .where('shifts.started_at', '>', startedAfter);

export const listRevisions = (db, operatorId, startedAfter) =>
  openShifts(db, operatorId, startedAfter).select(['id', 'revision']).execute();

const newestInstant = (query) =>
  query
    .selectFrom('pings as newest')
    .select('newest.recorded_at')
    .whereRef('newest.operator_id', '=', 'shifts.operator_id')
    .whereRef('newest.shift_id', '=', 'shifts.id')
    .orderBy('newest.recorded_at', 'desc')
    .limit(1);

/** Shifts with their newest ping, which the pings' key finds in one step however many there are. */
export const withNewestPing = (shifts, ids) =>
  shifts
    .leftJoin('pings', (join) =>
      join
        .onRef('pings.operator_id', '=', 'shifts.operator_id')
        .onRef('pings.shift_id', '=', 'shifts.id')
        .on('pings.recorded_at', '=', newestInstant),
    )
    .selectAll('shifts')
    .select(['pings.lat', 'pings.lng', 'pings.accuracy_m', 'pings.recorded_at', 'pings.mocked'])
    .where('shifts.id', 'in', ids)
    .execute();

export const listBoundaries = (db, operatorId, ids) =>
  db
    .selectFrom('lots')
    .select(['id', 'boundary'])
    .where('operator_id', '=', operatorId)
    .where('id', 'in', ids)
    .execute();
