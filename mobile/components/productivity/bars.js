import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { format } from 'date-fns/format';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { knownFigure } from '@lotwarden/rules/tracking/figures.js';
import { dayText, writeRange } from './ranges';

/** The finest unit that keeps a chart to about 60 bars. */
const UNITS = [
  { name: 'day', upToDays: 62, starts: eachDayOfInterval, tick: 'MMM d' },
  { name: 'week', upToDays: 370, starts: (range) => eachWeekOfInterval(range, { weekStartsOn: 1 }), tick: 'MMM d' },
  { name: 'month', upToDays: 1830, starts: eachMonthOfInterval, tick: 'MMM yyyy' },
  { name: 'year', upToDays: Infinity, starts: eachYearOfInterval, tick: 'yyyy' },
];

function barOf(days, measure) {
  const known = days.map((day) => knownFigure(day, measure)).filter((value) => value !== null);
  return { worked: days.length > 0, value: known.length > 0 ? known.reduce((sum, value) => sum + value) : null };
}

/** A bar for every day of the range, or every week, month or year of a long one. An unknown value is null. */
export function barsByDay(days, range, measure) {
  const [start, end] = [parseISO(range.from), parseISO(range.to)];
  const unit = UNITS.find(({ upToDays }) => differenceInCalendarDays(end, start) < upToDays);
  const starts = unit.starts({ start, end }).map((first) => max([first, start]));
  const bars = starts.map((first, index) => {
    const span = { from: dayText(first), to: starts[index + 1] ? dayText(addDays(starts[index + 1], -1)) : range.to };
    const within = days.filter(({ date }) => span.from <= date && date <= span.to);
    return { title: writeRange(span), tick: format(first, unit.tick), range: span, ...barOf(within, measure) };
  });
  return { unit: unit.name, bars };
}

const clockHour = (hour) => `${String(hour % 24).padStart(2, '0')}:00`;

export function barsByHour({ hours, totals }, measure) {
  const known = knownFigure(totals, measure) !== null;
  return hours.map(({ hour, ...tallies }) => ({
    title: `${clockHour(hour)} – ${clockHour(hour + 1)}`,
    tick: clockHour(hour),
    worked: tallies.duration_s > 0,
    value: known && tallies.duration_s > 0 ? tallies[measure] : null,
  }));
}

/** The top of an axis: a round number of `unit`s that holds the tallest bar, and whose half is round too. */
export function axisTop(tallest, unit) {
  const half = Math.max(1, tallest / unit / 2);
  const power = 10 ** Math.floor(Math.log10(half));
  return 2 * unit * [1, 2, 3, 4, 5, 6, 8, 10].map((step) => step * power).find((round) => round >= half);
}
