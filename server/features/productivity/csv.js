import { figuresOf, knownFigure } from '#rules/tracking/figures.js';
import { HOURLY_TALLIES } from '#rules/tracking/hours.js';
import { csvLines, csvStart } from '../../http/csv.js';
import { presentShift } from '../shifts/index.js';
import { productivityReport, shiftsOfReport } from './productivity.js';

const FIGURES = `duration_s distance_m moving_s stationary_s no_signal_s active_s in_lot_s lot_coverage signal_coverage
  lookups lookups_per_hour violations violations_per_hour voided void_rate dismissed dismissal_rate mocked_pings`.split(
  /\s+/,
);

const sectionOf = (name) =>
  async function* (...request) {
    yield* (await productivityReport(...request))[name];
  };

async function* eachShift(scope, filter) {
  for await (const shift of shiftsOfReport(scope, filter)) {
    yield { ...presentShift(shift, scope.now()), ...figuresOf(shift.tallies) };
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

/** The report as lines of CSV, a row for each officer, lot, day, hour or shift. An unknown figure is an empty cell. */
export async function* reportLines(scope, filter, timezone, by) {
  const { rows, labels, figures } = TABLES[by];
  yield csvStart([...labels, ...figures]);
  for await (const row of rows(scope, filter, timezone)) {
    yield csvLines([[...labels.map((name) => row[name]), ...figures.map((name) => knownFigure(row, name))]]);
  }
}
