import { MINUTE, SECOND } from '#rules/time.js';
import { forgetOldChecks, writeCachedChecks } from './cache.js';

export const jobs = [
  { name: 'partner-checks', everyMs: SECOND, run: writeCachedChecks },
  // Often, so that each round has few rows to delete.
  { name: 'old-partner-checks', everyMs: MINUTE, run: forgetOldChecks },
];

export const start = (context) => () => context.background(writeCachedChecks(context));
