import { instantOfWallClock } from '@lotwarden/rules/time.js';
import { useState } from 'react';
import { useTimeZone } from '../../hooks/useTimeZone';
import DateTimeField from '../form/DateTimeField';

/**
 * Picks a time on the operator's clock, wherever this device is. The value is an instant, or null.
 * With `day="start"` or `day="end"` only a date is picked, and the value is that edge of it.
 */
export default function InstantField({ day, initial = '', value, onChange, error, ...props }) {
  const zone = useTimeZone();
  const [text, setText] = useState(initial);

  function pick(picked) {
    setText(picked);
    onChange(picked ? instantOfWallClock(picked, zone, day) : null);
  }

  const shownError = error && !value ? `Choose a ${day ? 'date' : 'date and time'}.` : error;
  return <DateTimeField mode={day ? 'date' : 'datetime'} value={text} onChange={pick} error={shownError} {...props} />;
}
