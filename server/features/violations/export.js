import { setImmediate as nextTurn } from 'node:timers/promises';
import Papa from 'papaparse';
import { listViolations } from './records.js';

// Small pages keep officers' lookups from waiting behind an export.
const PAGE_SIZE = 100;

const dollars = (cents) => (cents / 100).toFixed(2);

const COLUMNS = [
  'number',
  'temp_number',
  'issued_at',
  'status',
  'plate',
  'state',
  'lot',
  'type',
  'officer',
  'fine',
  'paid',
  'amount_due',
  'due_at',
  'make',
  'color',
  'flags',
  'override_reason',
  'notes',
];

const rowOf = (violation) => ({
  ...violation,
  lot: violation.lot_name,
  type: violation.type_label,
  officer: violation.officer_name,
  fine: dollars(violation.fine_cents),
  paid: dollars(violation.paid_cents),
  amount_due: dollars(violation.amount_due_cents),
  flags: violation.flags.join(' '),
});

/** The filtered list as CSV, a page at a time. A cell that a spreadsheet would run starts with an apostrophe. */
export async function* exportViolations(scope, filters) {
  yield `\uFEFF${COLUMNS.join(',')}\r\n`;
  let cursor;
  do {
    const page = await listViolations(scope, { ...filters, limit: PAGE_SIZE, cursor });
    const text = Papa.unparse(page.items.map(rowOf), {
      header: false,
      columns: COLUMNS,
      escapeFormulae: /^\s*[=+\-@]/,
    });
    if (page.items.length > 0) yield `${text}\r\n`;
    cursor = page.next_cursor;
    await nextTurn();
  } while (cursor);
}
