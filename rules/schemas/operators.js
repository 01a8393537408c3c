import * as z from 'zod';
import { fullName } from './accounts.js';
import { cents, email, line, newPassword, optional, state, text, wholeNumber } from './fields.js';

function isTimeZone(timeZone) {
  try {
    return /^[A-Za-z]/.test(timeZone) && Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}

const name = line(120);
const timezone = line(64).refine(isTimeZone, 'Use a time zone name, such as America/Chicago.');

export const setupRequest = z.object({
  setup_token: z.string().max(1000).optional(),
  name,
  portal_slug: line(60)
    .toLowerCase()
    .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Use letters, digits and single hyphens, such as harbour-parking.'),
  timezone,
  admin: z.object({ email, full_name: fullName, password: newPassword }),
});

const tileUrl = line(500).refine(
  (url) => /^https?:\/\/[^\s"'<>]+$/.test(url) && ['{z}', '{x}', '{y}'].every((part) => url.includes(part)),
  'Enter an address with {z}, {x} and {y}, such as https://tiles.example.com/{z}/{x}/{y}.png.',
);

export const operatorChange = z
  .object({
    name,
    brand_color: line(7).regex(/^#[0-9a-f]{6}$/i, 'Enter a colour as six hex digits, such as #512DA8.'),
    timezone,
    late_fee_cents: cents(0),
    late_after_days: wholeNumber(1, 3650),
    payment_instructions: optional(text(2000)),
    repeat_offender_count: wholeNumber(1, 100),
    default_state: optional(state),
    tile_url: optional(tileUrl),
    tile_attribution: optional(line(200)),
    retention_days: optional(wholeNumber(1, 3650)),
  })
  .partial();
