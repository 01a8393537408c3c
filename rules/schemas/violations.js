import * as z from 'zod';
import { normalizePlate } from '../plates.js';
import {
  REQUIRED,
  cents,
  flag,
  id,
  instant,
  latitude,
  line,
  longitude,
  optional,
  plate,
  state,
  text,
} from './fields.js';

export const MAX_PHOTOS = 4;

const tempNumber = line(40)
  .toUpperCase()
  .regex(/^T(-[A-Z0-9]+)+$/, 'A temporary number is "T-" and then letters and digits.');

// It is typed into the portal's plate field, so it takes a plate's form.
const findCode = line(30)
  .overwrite(normalizePlate)
  .regex(/^[A-Z0-9]{4,12}$/, 'A code has 4 to 12 letters and digits.');

/** What an officer types on the form. */
export const ticketDetails = {
  type_id: id,
  make: optional(line(60)),
  color: optional(line(60)),
  notes: optional(text(2000)),
  override_reason: optional(text(500)),
};

export const issueRequest = z
  .object({
    client_uuid: id,
    temp_number: optional(tempNumber),
    offline: flag.optional(),
    shift_id: id,
    lot_id: id,
    plate: optional(plate),
    state: optional(state),
    no_plate: flag.optional(),
    find_code: optional(findCode),
    printed_fine_cents: optional(cents(1)),
    lat: optional(latitude),
    lng: optional(longitude),
    issued_at: optional(instant),
    ...ticketDetails,
  })
  .superRefine((ticket, context) => {
    const refuse = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
    if (ticket.no_plate && !ticket.notes) refuse('notes', 'Give the VIN or a description of a vehicle with no plate.');
    if (!ticket.no_plate && !ticket.plate) refuse('plate', REQUIRED);
    if (!ticket.no_plate && !ticket.state) refuse('state', REQUIRED);
    if ((ticket.lat == null) !== (ticket.lng == null)) refuse('lat', 'Give both lat and lng, or neither.');
  });

export const voidRequest = z.object({ reason: text(1000) });

export const clearFlagsRequest = z.object({ note: text(1000) });
