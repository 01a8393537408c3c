import * as z from 'zod';
import { driverEmail } from './portal.js';

export const MAX_DISPUTE_IMAGES = 3;
export const MAX_IMAGE_BYTES = 15 * 2 ** 20;
export const REASON_LENGTH = { min: 20, max: 2000 };

/** Counts as a writer does: an emoji is one character, and so is the line break that a form sends as CR LF. */
const prose = ({ min, max }, tooShort) =>
  z
    .string(tooShort)
    .overwrite((text) => text.replaceAll('\r\n', '\n').replaceAll('\0', '').trim())
    .refine((text) => [...text].length >= min, tooShort)
    .refine((text) => [...text].length <= max, `Use ${max} characters at most.`);

export const disputeRequest = z.object({
  email: driverEmail,
  reason: prose(REASON_LENGTH, `Say what happened, in at least ${REASON_LENGTH.min} characters.`),
});

export const reviewRequest = z.object({
  decision: z.enum(['upheld', 'dismissed']),
  note: prose({ min: 1, max: 2000 }, 'Write a note that tells the driver why.'),
});
