import * as z from 'zod';
import { plate, state } from './fields.js';
import { ticketDetails } from './violations.js';

export const vehicleQuery = z.object({ plate, state });

/** The reason for citing a vehicle that has paid or has a permit. */
export const overrideRequest = z.object({
  override_reason: ticketDetails.override_reason.refine(Boolean, 'Say why this vehicle is cited.'),
});
