import { LRUCache } from 'lru-cache';
import { settleDateOrder } from './dateOrder.js';
import { readInstant } from './dates.js';
import { findHeader } from './header.js';
import { ImportProblem } from './ImportProblem.js';
import { rowBatches } from './rows.js';

const MAX_ROWS = 500_000;
const PROBLEMS_NAMED = 20;
const BLANK = /^(|-+|n\/a|#n\/a|null)$/i;
const ENDLESS = /^(never|none|permanent|no (end|expiry))$/i;

/** Spreadsheets keep leading zeros by writing ="007" or '007. */
const unwrap = (cell) => cell.replace(/^="(.*)"$/s, '$1').replace(/^'(?=\d)/, '');

async function* dataBatches(file, header) {
  for await (const rows of rowBatches(file, header.delimiter)) {
    yield rows.filter(({ line, cells }) => line > header.line && !header.isRepeatedBy(cells));
  }
}

async function* dateCells(file, header, columns) {
  const places = Object.keys(columns)
    .filter((name) => columns[name].date)
    .map((name) => header.places[name])
    .filter((place) => place !== undefined);
  if (places.length === 0) return;
  for await (const rows of dataBatches(file, header)) {
    yield rows.flatMap(({ line, cells }) => places.map((place) => ({ line, cell: unwrap(cells[place] ?? '') })));
  }
}

function cellReader(name, column, calendar) {
  // Time-zone arithmetic is the slow part of a row, and a file repeats its dates.
  const dates = new LRUCache({
    max: 5000,
    memoMethod: (cell) => readInstant(cell, { ...calendar, end: column.date === 'end' }),
  });
  const read = column.date ? (cell) => dates.memo(cell) : column.read;
  const isBlank = (cell) => (column.nullable ? BLANK.test(cell) || (column.date && ENDLESS.test(cell)) : !cell);
  return (cell) => {
    if (!isBlank(cell)) return read(cell);
    if (column.nullable) return null;
    throw new ImportProblem(`${name} is empty`);
  };
}

function rowReader(header, { columns, toRecord }, calendar) {
  const readers = Object.entries(columns).map(([name, column]) => [name, cellReader(name, column, calendar)]);
  return ({ cells, badQuotes }) => {
    if (badQuotes) throw new ImportProblem('a quotation mark is left open or out of place');
    if (cells.slice(header.width).some(Boolean)) {
      throw new ImportProblem(
        `there are more cells than headings. Put quotes around text that holds ${JSON.stringify(header.delimiter)}`,
      );
    }
    const entries = readers.map(([name, read]) => [name, read(unwrap(cells[header.places[name]] ?? ''))]);
    return toRecord(Object.fromEntries(entries));
  };
}

function badRows(problems) {
  const rows = problems.slice(0, PROBLEMS_NAMED);
  const more = problems.length > rows.length;
  const named = rows.map(({ line, problem }) => `Line ${line}: ${problem}.`).join(' ');
  return new ImportProblem(`Nothing was imported. ${named}${more ? ' More bad rows follow.' : ''}`, 'bad_rows', {
    rows,
    more,
  });
}

async function countGoodRows(batches, readRow) {
  const problems = [];
  let count = 0;
  for await (const rows of batches) {
    for (const row of rows) {
      try {
        readRow(row);
      } catch (error) {
        if (!(error instanceof ImportProblem)) throw error;
        if (problems.push({ line: row.line, problem: error.message }) > PROBLEMS_NAMED) throw badRows(problems);
      }
    }
    count += rows.length;
    if (count > MAX_ROWS) {
      throw new ImportProblem(`The file has over ${MAX_ROWS.toLocaleString('en-US')} rows. Import it in parts.`);
    }
  }
  if (problems.length) throw badRows(problems);
  return count;
}

/**
 * Checks every row of a CSV file against a format, and throws an ImportProblem unless all are good. The records are
 * then read a second time by `batches`, rather than kept, so that a large file needs no more memory than its bytes.
 */
export async function readTable(file, format, { timezone, dateOrder }) {
  const header = await findHeader(file, format.columns);
  const order = await settleDateOrder(dateCells(file, header, format.columns), dateOrder);
  const readRow = rowReader(header, format, { timezone, order });
  const count = await countGoodRows(dataBatches(file, header), readRow);

  async function* batches() {
    for await (const rows of dataBatches(file, header)) yield rows.map(readRow);
  }
  return { count, ignoredColumns: header.ignored, batches };
}
