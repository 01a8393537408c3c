import Papa from 'papaparse';
import { figuresOf, knownFigure } from '#rules/tracking/figures.js';
import { HOURLY_TALLIES } from '#rules/tracking/hours.js';
import { presentShift } from '../shifts/shift.js';
import { productivityReport, shiftsOfReport } from './productivity.js';

const FIGURES = `duration_s distance_m moving_s stationary_s no_signal_s active_s in_lot_s lot_coverage signal_coverage
  lookups lookups_per_hour violations violations_per_hour voided void_rate dismissed dismissal_rate mocked_pings`.split(
  /\s+/,
);
const BYTE_ORDER_MARK = '\uFEFF';

const sectionOf = (name) =>
  async function* (...request) {
    yield* (await productivityReport(...request))[name];
  };

async function* eachShift(context, operator, filter) {
  for await (const shift of shiftsOfReport(context, operator.id, filter)) {
    yield { ...presentShift(shift, context.now()), ...figuresOf(shift.tallies) };
  }
}

const TABLES = {
  officer: { rows: sectionOf('items'), labels: ['full_name', 'shifts'], figures: FIGURES },
  lot: { rows: sectionOf('lots'), labels: ['name', 'shifts'], figures: FIGURES },
  day: { rows: sectionOf('days'), labels: ['date', 'shifts'], figures: FIGURES },
  hour: { rows: sectionOf('hours'), labels: ['hour'], figures: HOURLY_TALLIES },
  shift: { rows: eachShift, labels: ['full_name', 'lot_name', 'started_at', 'ended_at'], figures: FIGURES },
};

export const GROUPINGS = Object.keys(TABLES);

// A name that begins like a formula stays text in a spreadsheet.
const lineOf = (cells) => `${Papa.unparse([cells], { escapeFormulae: /^[=+\-@\t\r]/ })}\r\n`;

/** The report as lines of CSV, a row for each officer, lot, day, hour or shift. An unknown figure is an empty cell. */
export async function* reportLines(context, operator, filter, by) {
  const { rows, labels, figures } = TABLES[by];
  yield BYTE_ORDER_MARK + lineOf([...labels, ...figures]);
  for await (const row of rows(context, operator, filter)) {
    yield lineOf([...labels.map((name) => row[name]), ...figures.map((name) => knownFigure(row, name))]);
  }
}
