import { DAY, HOUR, toInstant } from '#rules/time.js';

const CHECKS_KEPT_FOR = 30 * DAY;

const forgetOldChecks = ({ db, now }) =>
  db
    .deleteFrom('partner_checks')
    .where('checked_at', '<', toInstant(now() - CHECKS_KEPT_FOR))
    .execute();

export const jobs = [{ name: 'partner-checks', everyMs: HOUR, run: forgetOldChecks }];
