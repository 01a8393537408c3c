import { dayOf, formatDate, formatDateTime, formatTime } from '@lotwarden/rules/time.js';
import { useMemo } from 'react';
import { useTimeZone } from './useTimeZone';

/** Writers of instants in the operator's time zone. `day` gives YYYY-MM-DD, and `hours` a shift's start and end. */
export function useFormat() {
  const timeZone = useTimeZone();
  return useMemo(() => {
    const time = (instant) => formatTime(instant, timeZone);
    return {
      time,
      date: (instant) => formatDate(instant, timeZone),
      dateTime: (instant) => formatDateTime(instant, timeZone),
      day: (instant) => dayOf(instant, timeZone),
      hours: (shift) => `${time(shift.started_at)} – ${shift.ended_at ? time(shift.ended_at) : 'now'}`,
    };
  }, [timeZone]);
}
