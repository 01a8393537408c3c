import { randomUUID } from 'node:crypto';
import { toInstant } from '#rules/time.js';

/** The fields of a mail that has all its attempts ahead of it. */
export const afresh = (now) => ({ status: 'queued', attempts: 0, next_attempt_at: toInstant(now) });

/** Call it inside the transaction that stores the mail's cause. `mail` is `{kind, to, subject, text, dispute_id?}`. */
export async function queueMail(scope, { to, ...mail }) {
  const now = scope.now();
  const row = { ...mail, ...afresh(now), id: randomUUID(), recipient: to, created_at: toInstant(now) };
  await scope.insertInto('mails', row).execute();
}
