import * as z from 'zod';
import { id, instant, line, optional, plate, state, text } from './fields.js';

export const blockEntryRequest = z.object({ plate, state, reason: text(500), expires_at: optional(instant) });

export const eventRequest = z
  .object({ lot_id: id, name: line(120), starts_at: instant, ends_at: instant })
  .refine((event) => event.starts_at < event.ends_at, {
    path: ['ends_at'],
    error: 'An event must end after it starts.',
  });
