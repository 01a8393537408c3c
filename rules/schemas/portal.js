import * as z from 'zod';

const asPrinted = (what) =>
  z.string(`Enter the ${what}.`).trim().min(1, `Enter the ${what}.`).max(64, 'That is too long.');
const EMAIL_PROBLEM = 'Enter an email address, like name@example.com.';

export const driverEmail = z
  .string(EMAIL_PROBLEM)
  .trim()
  .max(254, EMAIL_PROBLEM)
  .regex(z.regexes.html5Email, EMAIL_PROBLEM);
export const findRequest = z.object({ number: asPrinted('ticket number'), plate: asPrinted('license plate') });
export const checkoutRequest = z.object({ email: driverEmail });
