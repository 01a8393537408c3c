import { sql } from 'kysely';
import { csvLines, csvStart } from '../../http/csv.js';
import { giveWay } from '../../turns.js';
import { listViolations } from './list.js';

// Small pages keep officers' lookups from waiting behind an export.
const PAGE_SIZE = 50;

const READ = sql.raw(`id, number, temp_number, issued_at, status, plate, state, type_label, fine_cents, late_fee_cents,
  late_fee_at, paid_cents, due_at, make, color, flags, override_reason, notes`);

const field = (name) => (violation) => violation[name];
const dollars = (name) => (violation) => (violation[name] / 100).toFixed(2);
const fields = (...names) => Object.fromEntries(names.map((name) => [name, field(name)]));

const COLUMNS = {
  ...fields('number', 'temp_number', 'issued_at', 'status', 'plate', 'state'),
  lot: field('lot_name'),
  type: field('type_label'),
  officer: field('officer_name'),
  fine: dollars('fine_cents'),
  paid: dollars('paid_cents'),
  amount_due: dollars('amount_due_cents'),
  ...fields('due_at', 'make', 'color'),
  flags: ({ flags }) => flags.join(' '),
  ...fields('override_reason', 'notes'),
};
const CELLS = Object.values(COLUMNS);

/** The filtered list as CSV, a page at a time. */
export async function* exportViolations(scope, filters) {
  yield csvStart(Object.keys(COLUMNS));
  let cursor;
  do {
    const page = await listViolations(scope, { ...filters, limit: PAGE_SIZE, cursor }, READ);
    if (page.items.length > 0) yield csvLines(page.items.map((violation) => CELLS.map((cellOf) => cellOf(violation))));
    cursor = page.next_cursor;
    await giveWay();
  } while (cursor);
}
