// What the phone's plate index is filled from. Cursors are objects here; the routes make them text.
import { DAY, toInstant } from '#rules/time.js';
import { inTurns } from '../../turns.js';
import { blocksOf, changedRows, latestRevision, newestOwedRows, owedViolationsOf } from './queries.js';

// Long enough for a phone to recognise a ticket of its own whose reply it never got.
const DETAILED_FOR = 3 * DAY;
const PLATES_A_READ = 50;

async function violationsOf(scope, plates) {
  const since = toInstant(scope.now() - DETAILED_FOR);
  const rows = await owedViolationsOf(scope, plates);
  return rows.map(({ client_uuid, lot_id, officer_id, officer_name, ...violation }) =>
    violation.issued_at < since ? violation : { ...violation, client_uuid, lot_id, officer_id, officer_name },
  );
}

/** Each plate among `rows`, with all that it has now. A vehicle without a plate shares its history with nothing. */
async function wholePlates(scope, recordsOf, rows) {
  const byPlate = new Map(rows.filter(({ plate }) => plate).map(({ plate }) => [plate, []]));
  for await (const plates of inTurns([...byPlate.keys()], PLATES_A_READ)) {
    for (const { plate, ...record } of await recordsOf(scope, plates)) byPlate.get(plate).push(record);
  }
  return [...byPlate].map(([plate, records]) => ({ plate, records }));
}

const changesOf = (table, recordsOf, firstRevision) => async (scope, cursor, limit) => {
  const latest = await latestRevision(scope, table);
  const restart = Boolean(cursor && cursor.revision > latest);
  const from = cursor && !restart ? cursor : { revision: firstRevision(latest) };
  const rows = await changedRows(scope, table, from, limit);
  const last = rows.at(-1);
  return {
    items: await wholePlates(scope, recordsOf, rows),
    cursor: last ? { revision: last.revision, id: last.id } : from,
    more: rows.length === limit,
    restart,
  };
};

export const blockChanges = changesOf('block_entries', blocksOf, () => 0);
export const violationChanges = changesOf('violations', violationsOf, (latest) => latest);

export async function owedPlates(scope, cursor, limit) {
  const rows = await newestOwedRows(scope, cursor, limit);
  const last = rows.length === limit && rows.at(-1);
  return {
    items: await wholePlates(scope, violationsOf, rows),
    next_cursor: last ? { issued_at: last.issued_at, id: last.id } : null,
  };
}
