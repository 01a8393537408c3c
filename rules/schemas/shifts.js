import * as z from 'zod';
import { MAX_BATCH, flag, id, instant, list, oneOf, optional, paging, plate, state } from './fields.js';

export const newShift = z.object({
  id: optional(id),
  lot_id: id,
  tracking: flag,
  started_at: optional(instant),
  offline: optional(flag),
});

export const shiftChanges = z.object({ tracking: flag });

export const shiftEnding = z.object({ ended_at: optional(instant) });

/** Pings are judged one by one as they are stored, so that a bad one never fails its batch. */
export const pingBatch = z.object({ pings: list(z.unknown(), MAX_BATCH) });

export const lookupBatch = z.object({
  lookups: list(z.object({ id, plate, state, looked_up_at: instant }), MAX_BATCH),
});

const dayOrInstant = z.union(
  [z.iso.date().regex(/^(19|[2-8]\d)/, 'This date is out of range.'), instant],
  'Give a date, such as 2027-01-31, or a date and time with its offset.',
);

export const shiftFilter = z.object({
  from: optional(dayOrInstant),
  to: optional(dayOrInstant),
  officer_id: optional(id),
  lot_id: optional(id),
});

export const shiftListQuery = shiftFilter.extend({ open: optional(oneOf(['true', 'false'])), ...paging });
