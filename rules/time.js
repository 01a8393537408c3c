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

/** Reads YYYY-MM-DDTHH:mm, or a bare date, as if it were UTC. Hermes on Android may write midnight's hour as 24. */
function readClock(text) {
  const [year, month, day, hour = 0, minute = 0] = text.split(/[-T:]/).map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

// Not through @date-fns/tz, which on a phone needs Intl polyfills and a time-zone database of their own.
const offsetAt = (ms, timeZone) => readClock(`${dayOf(ms, timeZone)}T${formatTime(ms, timeZone)}`) - ms;

/** Of a time that clocks show twice, the first. One that they skip moves forward with them. */
function whenClocksShow(clock, timeZone) {
  const [before, after] = [clock - DAY, clock + DAY].map((near) => clock - offsetAt(near, timeZone));
  return [before, after].find((ms) => ms + offsetAt(ms, timeZone) === clock) ?? before;
}

/** The instant at which clocks in a zone show YYYY-MM-DDTHH:mm. A bare date is the `start` or the `end` of that day. */
export function instantOfWallClock(text, timeZone, edge = 'start') {
  const clock = readClock(text);
  const isEndOfDay = edge === 'end' && !text.includes('T');
  return toInstant(isEndOfDay ? whenClocksShow(clock + DAY, timeZone) - 1 : whenClocksShow(clock, timeZone));
}
