import { TZDate } from '@date-fns/tz';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { LAST_INSTANT } from '#rules/schemas/fields.js';
import { ImportProblem, quoted } from './ImportProblem.js';

const MONTHS = 'january february march april may june july august september october november december'.split(' ');
const LONGEST_DATE = 60;

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TIME =
  /(?:t|,? (?:at )?)(?<hour>\d\d?)(?=:| ?[ap])(?::(?<minute>\d\d)(?::(?<second>\d\d)(?<fraction>[.,]\d+)?)?)?(?: ?(?<half>[ap])\.?m\.?)? ?(?<utc>z|utc|gmt)?(?:(?<sign>[+-])(?<offsetHours>[01]\d):?(?<offsetMinutes>[0-5]\d)?)?$/;
const EITHER_ORDER = /^(?<first>\d\d?)[-/. ]+(?<second>\d\d?)[-/. ]+(?<year>\d{4}|\d\d)\.?$/;
const FIXED_ORDERS = [
  /^(?<year>\d{4})[-/. ]+(?<month>\d\d?|[a-z]{3,})[-/. ]+(?<day>\d\d?)\.?$/,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<day>\d\d?)(?:st|nd|rd|th)?[-/. ]*(?<month>[a-z]{3,})[-/., ]*(?<year>\d{4}|\d\d)$/,
  /^(?<month>[a-z]{3,})[-/. ]*(?<day>\d\d?)(?:st|nd|rd|th)?[-/., ]+(?<year>\d{4}|\d\d)$/,
];

export const monthName = (month) => MONTHS[month - 1].replace(/^./, (letter) => letter.toUpperCase());

function splitOffTime(cell) {
  const text = cell
    .slice(0, LONGEST_DATE)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/\p{Pd}/gu, '-')
    .replace(WEEKDAY, '');
  const time = TIME.exec(text);
  return { date: text.slice(0, time?.index), time: time?.groups };
}

/** The two leading numbers of a date such as 01/02/2027, or null when its spelling settles which is the day. */
export function leadingNumbers(cell) {
  const parts = EITHER_ORDER.exec(splitOffTime(cell).date)?.groups;
  return parts ? [Number(parts.first), Number(parts.second)] : null;
}

function calendarDay(date, dayFirst) {
  const either = EITHER_ORDER.exec(date)?.groups;
  const parts = either
    ? { year: either.year, day: either[dayFirst ? 'first' : 'second'], month: either[dayFirst ? 'second' : 'first'] }
    : FIXED_ORDERS.map((pattern) => pattern.exec(date)?.groups).find(Boolean);
  if (!parts) return null;
  const year = Number(parts.year) + (parts.year.length === 2 ? 2000 : 0);
  const month = (Number(parts.month) || MONTHS.findIndex((name) => name.startsWith(parts.month)) + 1) - 1;
  const day = Number(parts.day);
  const exists = year >= 1900 && month >= 0 && month < 12 && day >= 1 && day <= getDaysInMonth(new Date(year, month));
  return exists ? [year, month, day] : null;
}

function clockTime({ hour, minute = 0, second = 0, fraction = '0', half }) {
  if (hour > (half ? 12 : 23) || minute > 59 || second > 59) return null;
  const hours = half ? (hour % 12) + (half === 'p' ? 12 : 0) : Number(hour);
  return [hours, Number(minute), Number(second), Math.floor(Number(fraction.replace(',', '.')) * 1000)];
}

function offsetMs({ utc, sign, offsetHours, offsetMinutes = 0 }) {
  if (!sign) return utc ? 0 : null;
  return (sign === '-' ? -1 : 1) * (offsetHours * 60 + Number(offsetMinutes)) * 60_000;
}

function notADate(cell, order) {
  if (/^\d{5}([.,]\d+)?$/.test(cell)) {
    return `${quoted(cell)} is a spreadsheet's day number. Format the column as dates and save again`;
  }
  if (order.because && leadingNumbers(cell)) return `${quoted(cell)} is not a date ${order.because}`;
  return `${quoted(cell)} is not a date. Write it like 2027-01-31 or 2027-01-31 17:00`;
}

/**
 * Reads a date, with or without a time, as an ISO instant. With no offset it is in `timezone`.
 * A bare date is a whole day, so as an `end` it is that day's last instant. So is a plain 00:00, which spreadsheets
 * add to bare dates: taking it at its word would end a permit a day early.
 */
export function readInstant(cell, { timezone, order, end }) {
  const { date, time = { hour: 0 } } = splitOffTime(cell);
  const day = calendarDay(date, order.dayFirst);
  const clock = clockTime(time);
  if (!day || !clock) throw new ImportProblem(notADate(cell, order));

  const offset = offsetMs(time);
  let instant;
  if (offset !== null) instant = Date.UTC(...day, ...clock) - offset;
  else if (end && !clock.some(Boolean)) instant = new TZDate(day[0], day[1], day[2] + 1, timezone) - 1;
  else instant = new TZDate(...day, ...clock, timezone).getTime();
  // Exports write 9999-12-31 for "never", and a five-digit year would sort before every other.
  return new Date(Math.min(instant, Date.parse(LAST_INSTANT))).toISOString();
}
