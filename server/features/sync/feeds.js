import { blocksOf, changedRows, latestRevision, newestOwedRows, owedViolationsOf } from './queries.js';

// Long enough for a phone to recognise a ticket of its own whose reply it never got.
const DETAILED_MS = 3 * 24 * 3_600_000;

/** What the phone's plate index is filled from. Cursors are objects here; the routes make them text. */
export function createFeeds(db, now) {
  async function violationsOf(_, operatorId, plates) {
    const since = new Date(now() - DETAILED_MS).toISOString();
    const rows = await owedViolationsOf(db, operatorId, plates);
    return rows.map(({ client_uuid, lot_id, officer_id, officer_name, ...violation }) =>
      violation.issued_at < since ? violation : { ...violation, client_uuid, lot_id, officer_id, officer_name },
    );
  }

  /** Each plate among `rows`, with all that it has now. A vehicle without a plate shares its history with nothing. */
  async function wholePlates(recordsOf, operatorId, rows) {
    const byPlate = new Map(rows.filter(({ plate }) => plate).map(({ plate }) => [plate, []]));
    const records = byPlate.size > 0 ? await recordsOf(db, operatorId, [...byPlate.keys()]) : [];
    for (const { plate, ...record } of records) byPlate.get(plate).push(record);
    return [...byPlate].map(([plate, records]) => ({ plate, records }));
  }

  const changesOf = (table, recordsOf, firstRevision) => async (operatorId, cursor, limit) => {
    const latest = await latestRevision(db, table, operatorId);
    const restart = Boolean(cursor && cursor.revision > latest);
    const from = cursor && !restart ? cursor : { revision: firstRevision(latest) };
    const rows = await changedRows(db, table, operatorId, from, limit);
    const last = rows.at(-1);
    return {
      items: await wholePlates(recordsOf, operatorId, rows),
      cursor: last ? { revision: Number(last.revision), id: last.id } : from,
      more: rows.length === limit,
      restart,
    };
  };

  return {
    blockChanges: changesOf('block_entries', blocksOf, () => 0),
    violationChanges: changesOf('violations', violationsOf, (latest) => latest),

    async violations(operatorId, cursor, limit) {
      const rows = await newestOwedRows(db, operatorId, cursor, limit);
      const last = rows.length === limit && rows.at(-1);
      return {
        items: await wholePlates(violationsOf, operatorId, rows),
        next_cursor: last ? { issued_at: last.issued_at, id: last.id } : null,
      };
    },
  };
}
