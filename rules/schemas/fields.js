// The fields that requests and forms are made of. Each gives the form in which its value is stored.
import * as z from 'zod';
import { MAX_CENTS, formatMoney } from '../money.js';
import { MAX_PLATE_LENGTH, isValidPlate, normalizePlate } from '../plates.js';
import { stateCode } from '../states.js';
import { toInstant } from '../time.js';

export const REQUIRED = 'This is required.';

const unlessMissing = (message) => ({ error: (issue) => (issue.input == null ? REQUIRED : message) });
const string = () => z.string(unlessMissing('This must be text.'));

// Tabs and line breaks are the only control characters in text. Half a surrogate pair cannot be stored.
const STORABLE = /^(?:[^\p{Cc}\p{Cs}]|[\t\n\r])*$/u;

/** Text that may run over several lines. */
export const text = (max, min = 1) =>
  string()
    .trim()
    .min(min, min === 1 ? REQUIRED : `Write at least ${min} characters.`)
    .max(max, { error: `Write at most ${max.toLocaleString('en-US')} characters.`, abort: true })
    .refine((value) => STORABLE.test(value), 'This holds a character that cannot be stored.');

/** Text on one line, such as a name. */
export const line = (max) => text(max).overwrite((value) => value.replace(/\s*[\t\n\r]\s*/g, ' '));

/** A field that may be left out, which changes nothing, or be null or blank, which stores null. */
export const optional = (field) =>
  z
    .preprocess((value) => (typeof value === 'string' && value.trim() === '' ? null : value), field.nullable())
    .optional();

/** A code that partners and spreadsheets may send as a number. */
export const code = (max) => z.preprocess((value) => (typeof value === 'number' ? String(value) : value), line(max));

export const id = z.guid(unlessMissing('This must be a UUID.')).toLowerCase();

export const flag = z.boolean(unlessMissing('This must be true or false.'));

export const oneOf = (values) => z.enum(values, unlessMissing(`Choose one of: ${values.join(', ')}.`));

export function wholeNumber(min, max, message = `Enter a whole number from ${min} to ${max}.`) {
  return z.int(unlessMissing(message)).min(min, message).max(max, message);
}

export const cents = (min) =>
  wholeNumber(min, MAX_CENTS, `Enter an amount from ${formatMoney(min)} to ${formatMoney(MAX_CENTS)}.`);

const degrees = (limit) => {
  const message = `Enter a number from -${limit} to ${limit}.`;
  return z.number(unlessMissing(message)).min(-limit, message).max(limit, message);
};
export const latitude = degrees(90);
export const longitude = degrees(180);

const PLATE_RULE = `A plate has 1 to ${MAX_PLATE_LENGTH} characters, not counting spaces and dashes.`;

export const plate = string()
  .max(100, { error: PLATE_RULE, abort: true })
  .overwrite(normalizePlate)
  .refine(isValidPlate, PLATE_RULE);

export const state = string()
  .min(1, { error: 'Choose the state.', abort: true })
  .max(100, { error: 'Use a two-letter state code, such as CA.', abort: true })
  .overwrite((value) => stateCode(value) ?? '')
  .refine(Boolean, 'Use a two-letter state code, such as CA.');

export const LAST_INSTANT = '9999-12-31T23:59:59.999Z';

/** An instant with its offset, given back in UTC. Anything past the year 9999 is that year's last instant. */
export const instant = z.iso
  .datetime({
    offset: true,
    abort: true,
    ...unlessMissing('Give a date and time with its offset, such as 2027-01-31T14:30:00Z.'),
  })
  .refine((value) => Date.parse(value) >= Date.UTC(1900, 0), { error: 'This is too long ago.', abort: true })
  .transform((value) => toInstant(Math.min(Date.parse(value), Date.parse(LAST_INSTANT))));

export const email = string()
  .trim()
  .toLowerCase()
  .max(254, { error: 'This address is too long.', abort: true })
  .regex(z.regexes.html5Email, 'Enter an email address, such as name@example.com.');

export const MIN_PASSWORD_LENGTH = 10;

export const newPassword = string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(200, 'Use at most 200 characters.');

/** A password or token that is checked against a stored one. */
export const secret = string().min(1, REQUIRED).max(1000, 'This is too long.');

export const list = (item, max) =>
  z.preprocess(
    // An overlong list is refused before any of it is read.
    (value, context) => {
      if (Array.isArray(value) && value.length > max) {
        context.addIssue({
          code: 'custom',
          message: `Send at most ${max.toLocaleString('en-US')} at a time.`,
          params: { tooLarge: true },
        });
      }
      return value;
    },
    z.array(item, unlessMissing('This must be a list.')),
  );

export const MAX_BATCH = 1000;

/** The query fields of every paged list. */
export const paging = {
  limit: z.coerce.number('Enter a whole number from 1 to 500.').pipe(wholeNumber(1, 500)).default(50),
  cursor: optional(string().max(2000)),
};
