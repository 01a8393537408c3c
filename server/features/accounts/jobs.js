import { HOUR, toInstant } from '#rules/time.js';

async function forgetExpired({ db, now }) {
  for (const table of ['sessions', 'attempts'])
    await db.deleteFrom(table).where('expires_at', '<', toInstant(now())).execute();
}

export const jobs = [{ name: 'forget expired sign-ins', everyMs: HOUR, run: forgetExpired }];
