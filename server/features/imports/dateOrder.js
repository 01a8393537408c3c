import { leadingNumbers, monthName } from './dates.js';
import { ImportProblem, quoted } from './ImportProblem.js';

const orderOf = (dayFirst, source) => ({
  dayFirst,
  because: `with the ${dayFirst ? 'day' : 'month'} first, ${source}`,
});

function question({ line, cell, first, second }) {
  const readings = { mdy: `${monthName(first)} ${second}`, dmy: `${monthName(second)} ${first}` };
  return new ImportProblem(
    `On line ${line}, ${quoted(cell)} could be ${readings.mdy} or ${readings.dmy}. ` +
      'Say which with date_order=mdy or date_order=dmy, or write dates like 2027-01-31.',
    'ambiguous_dates',
    { line, value: cell, readings },
  );
}

/**
 * Whether the day or the month comes first in dates such as 01/02/2027: as `chosen`, or as another date in the file
 * proves. It is never guessed. `dateCells` yields lists of `{line, cell}`.
 */
export async function settleDateOrder(dateCells, chosen) {
  if (chosen) return orderOf(chosen === 'dmy', 'as chosen');
  let doubtful;
  for await (const batch of dateCells) {
    for (const { line, cell } of batch) {
      const [first, second] = leadingNumbers(cell) ?? [];
      if (!first || !second || first === second || Math.min(first, second) > 12) continue;
      if (Math.max(first, second) > 12) return orderOf(first > 12, `as on line ${line}`);
      doubtful ??= { line, cell, first, second };
    }
  }
  if (doubtful) throw question(doubtful);
  return {};
}
