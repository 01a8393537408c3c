import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import Papa from 'papaparse';
import { giveWay } from '../../turns.js';
import { ImportProblem } from './ImportProblem.js';

const SLICE_BYTES = 16 * 1024;
const MAX_ROW_LENGTH = 64 * 1024;
// Above the 1,048,576 lines of a sheet that was saved with all its empty rows.
const MAX_LINES = 1_100_000;
const SAVE_AS = 'Save it as "CSV UTF-8" and import that.';

function decode(decoder, bytes, stream) {
  try {
    return decoder.decode(bytes, { stream });
  } catch {
    throw new ImportProblem(
      `The file is not ${decoder.encoding.toUpperCase()} text, so some letters would come out wrong. ${SAVE_AS}`,
      'wrong_encoding',
    );
  }
}

/** Typed files put a space before an opening quote, which CSV takes as part of the text. */
const tidy = (cell) => cell.replace(/^ +"(.*)" *$/s, '$1').trim();

function parseRows(text, delimiter) {
  const rows = [];
  let start = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      rows.push({ cells: data.map(tidy), source: text.slice(start, meta.cursor), badQuotes: errors.length > 0 });
      start = meta.cursor;
    },
  });
  return rows;
}

const countLineEnds = (text) => text.split('\n').length - 1;

/**
 * Yields a file's filled rows as `{line, cells, badQuotes}`, a slice at a time, and lets other requests run between
 * slices. Memory stays at one slice whatever the size of the file.
 */
export async function* rowBatches({ bytes, encoding = 'utf-8' }, delimiter) {
  if (bytes.includes('PK\x03\x04') && bytes.includes('[Content_Types].xml')) {
    throw new ImportProblem(`This is an Excel workbook, not a CSV file. ${SAVE_AS}`);
  }
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? encoding, { fatal: true });
  let unfinished = '';
  let line = 1;
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
    const more = offset + SLICE_BYTES < bytes.length;
    const text = unfinished + decode(decoder, bytes.subarray(offset, offset + SLICE_BYTES), more);
    if (text.includes('\0')) throw new ImportProblem(`The file is not plain text. ${SAVE_AS}`);

    // A carriage return that ends a slice may be half of a line end, so it waits for the next one.
    const rows = parseRows(text.replace(more ? /\r\n|\r(?!$)/g : /\r\n?/g, '\n'), delimiter);
    unfinished = more ? (rows.pop()?.source ?? '') : '';

    const filled = [];
    for (const { cells, source, badQuotes } of rows) {
      if (cells.some(Boolean)) filled.push({ line, cells, badQuotes });
      line += countLineEnds(source);
    }
    yield filled;
    if (unfinished.length > MAX_ROW_LENGTH) {
      throw new ImportProblem(`The row that starts on line ${line} never ends. Look for a quotation mark left open.`);
    }
    if (line > MAX_LINES) throw new ImportProblem('The file has over a million lines. Import it in parts.');
    await giveWay();
  }
}
