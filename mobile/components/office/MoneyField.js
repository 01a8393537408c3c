import { parseMoney } from '@lotwarden/rules/money.js';
import { useState } from 'react';
import TextField from '../form/TextField';

/** Dollars are typed, and the value is cents, or null while the text is no amount. */
export default function MoneyField({ value, onChange, error, ...props }) {
  const [text, setText] = useState(value == null ? '' : (value / 100).toFixed(2));

  function type(typed) {
    setText(typed);
    onChange(parseMoney(typed));
  }

  const shownError = error && value == null ? 'Enter an amount such as 50 or 49.99.' : error;
  return <TextField inputMode="decimal" value={text} onChange={type} error={shownError} {...props} />;
}
