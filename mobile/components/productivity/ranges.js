import { addDays } from 'date-fns/addDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';

// Days are bare dates, which the server reads in the operator's zone. Here they are only counted on a calendar.
export const dayText = (date) => format(date, 'yyyy-MM-dd');

const lastDays = (count) => (today) => [addDays(today, 1 - count), today];

const PRESETS = [
  { label: 'Today', span: lastDays(1) },
  { label: 'Yesterday', span: (today) => [addDays(today, -1), addDays(today, -1)] },
  { label: 'Last 7 days', span: lastDays(7) },
  { label: 'Last 30 days', span: lastDays(30) },
  { label: 'This month', span: (today) => [startOfMonth(today), today] },
  { label: 'Last month', span: (today) => [startOfMonth(subMonths(today, 1)), endOfMonth(subMonths(today, 1))] },
  { label: 'This year', span: (today) => [startOfYear(today), today] },
];

function rangeOf(span, today) {
  const [from, to] = span(parseISO(today)).map(dayText);
  return { from, to };
}

export const presetsOn = (today) => PRESETS.map(({ label, span }) => ({ label, ...rangeOf(span, today) }));

const isDay = (text) => /^2\d{3}-\d\d-\d\d$/.test(text) && isValid(parseISO(text));

/** What is wrong with each end of a range, if anything. */
export function rangeErrors({ from, to }) {
  if (!isDay(from)) return { from: 'Choose the first day.' };
  if (!isDay(to)) return { to: 'Choose the last day.' };
  return to < from ? { to: 'The last day cannot be before the first.' } : null;
}

/** The range that an address names, or else the last seven days. */
export const rangeFrom = ({ from, to }, today) =>
  rangeErrors({ from, to }) ? rangeOf(lastDays(7), today) : { from, to };

export function writeRange({ from, to }) {
  const write = (day, pattern) => format(parseISO(day), pattern);
  if (from === to) return write(from, 'EEE, MMM d, yyyy');
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${write(from, sameYear ? 'MMM d' : 'MMM d, yyyy')} – ${write(to, 'MMM d, yyyy')}`;
}
