import * as z from 'zod';
import { RIGHT_KINDS } from '../rights.js';
import { MAX_BATCH, code, instant, list, oneOf, optional, plate, state } from './fields.js';

export const rightKind = oneOf(RIGHT_KINDS);

const term = { zone: optional(code(60)), valid_from: instant, valid_until: optional(instant) };
const right = { plate, state: optional(state), ...term };

const inOrder = (schema) =>
  schema.refine(({ valid_from, valid_until }) => !valid_until || valid_from <= valid_until, {
    path: ['valid_until'],
    error: 'This cannot be before the start.',
  });

export const permitRequest = inOrder(z.object(right));

export const feedRequest = z.object({
  records: list(inOrder(z.object({ kind: rightKind, ref: code(200), ...right })), MAX_BATCH),
});

/** What a remote partner answers. */
export const partnerReply = z.object({
  records: list(inOrder(z.object(term)), MAX_BATCH),
  source: optional(code(120)),
});
