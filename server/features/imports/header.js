import { ImportProblem, quoted } from './ImportProblem.js';
import { rowBatches } from './rows.js';

const DELIMITERS = [',', ';', '\t', '|'];

/** "Valid From (local)", "valid_from" and "VALIDFROM" are one heading. */
const keyOf = (heading) =>
  heading
    .toLowerCase()
    .replace(/\([^()]*\)|[^\p{L}\p{N}]/gu, '')
    .replaceAll('licence', 'license');

/** Where each column stands in a row of headings. Of a column's names, the earliest that is present counts. */
function placeColumns(cells, columns) {
  const keys = cells.map(keyOf);
  const places = {};
  for (const [name, { headings }] of Object.entries(columns)) {
    const key = [name, ...headings].map(keyOf).find((each) => keys.includes(each));
    if (key) places[name] = keys.indexOf(key);
  }
  return places;
}

/** The row near the top that names the most columns, under whichever separator makes it so. */
async function likeliestHeader(file, columns) {
  let best = { known: 0, places: {} };
  for (const delimiter of DELIMITERS) {
    const { value: rows = [] } = await rowBatches(file, delimiter).next();
    for (const { line, cells } of rows.slice(0, 50)) {
      const places = placeColumns(cells, columns);
      const known = Object.keys(places).length;
      if (known > best.known) best = { known, places, delimiter, line, cells };
    }
  }
  return best;
}

/** Finds the row of headings beneath any title rows, and with it the file's separator. */
export async function findHeader(file, columns) {
  const { known, places, delimiter, line, cells } = await likeliestHeader(file, columns);
  const expected = Object.keys(columns).join(', ');
  if (!known) throw new ImportProblem(`The file has no row of headings. Put one above the first row: ${expected}.`);

  const missing = Object.keys(columns).filter((name) => !columns[name].optional && !(name in places));
  if (missing.length) {
    throw new ImportProblem(
      `The headings on line ${line} lack ${missing.join(' and ')}. The columns are: ${expected}.`,
    );
  }

  const keys = cells.map(keyOf);
  const taken = Object.values(places);
  const doubled = taken.find((place) => keys.lastIndexOf(keys[place]) !== place);
  if (doubled !== undefined) {
    throw new ImportProblem(`Line ${line} has two columns called ${quoted(cells[doubled])}. Rename or remove one.`);
  }

  return {
    delimiter,
    line,
    places,
    width: cells.length,
    ignored: cells.filter((cell, place) => cell && !taken.includes(place)),
    isRepeatedBy: (row) => taken.every((place) => row[place] === cells[place]),
  };
}
