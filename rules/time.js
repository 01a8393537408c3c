import { TZDate } from '@date-fns/tz';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** How far ahead of the server's clock a phone's time stamp may be. */
export const CLOCK_TOLERANCE = 2 * MINUTE;

/** The form in which records hold an instant. These strings sort in time order. */
export const toInstant = (ms) => new Date(ms).toISOString();

const formats = new Map();

/** Building a format costs far more than using one, and a replay shows a time in every frame. */
function formatter(name, options) {
  return (instant, timeZone) => {
    const key = `${name} ${timeZone}`;
    if (!formats.has(key)) formats.set(key, new Intl.DateTimeFormat('en-US', { ...options, timeZone }));
    return formats.get(key).format(new Date(instant));
  };
}

/** Each takes an instant, as text or milliseconds, and the operator's time zone. */
export const formatTime = formatter('time', { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
export const formatDate = formatter('date', { year: 'numeric', month: 'short', day: 'numeric' });
export const formatDateTime = (instant, timeZone) =>
  `${formatDate(instant, timeZone)}, ${formatTime(instant, timeZone)}`;

/** For drivers, who may read it anywhere: "Jan 6, 2027, 2:45 PM PST". */
export const formatMoment = formatter('moment', {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
  timeZoneName: 'short',
});

const numericDate = formatter('day', { year: 'numeric', month: '2-digit', day: '2-digit' });

/** The calendar day as YYYY-MM-DD. */
export function dayOf(instant, timeZone) {
  const [month, day, year] = numericDate(instant, timeZone).split('/');
  return `${year}-${month}-${day}`;
}

/** The instant at which clocks in a zone show YYYY-MM-DDTHH:mm. A bare date is the `start` or the `end` of that day. */
export function instantOfWallClock(text, timeZone, edge = 'start') {
  const [year, month, day, ...time] = text.split(/[-T:.]/).map(Number);
  if (time.length === 0 && edge === 'end')
    return toInstant(new TZDate(year, month - 1, day + 1, timeZone).getTime() - 1);
  return toInstant(new TZDate(year, month - 1, day, ...time, timeZone).getTime());
}
