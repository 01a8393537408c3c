import { randomUUID } from 'node:crypto';

export { createMailSender } from './sender.js';

const afresh = (now) => ({ status: 'queued', attempts: 0, next_attempt_at: new Date(now).toISOString() });

/** Call it inside the transaction that stores the mail's cause. `mail` is `{operator_id, kind, to, subject, text, dispute_id?}`. */
export async function queueMail(trx, { to, ...mail }, now) {
  const row = { ...mail, ...afresh(now), id: randomUUID(), recipient: to, created_at: new Date(now).toISOString() };
  await trx.insertInto('mails').values(row).execute();
}

/** Gives a failed mail all its attempts again. Resolves to nothing when the operator has no such failed mail. */
export const resendMail = (db, operatorId, id, now) =>
  db
    .updateTable('mails')
    .set(afresh(now))
    .where((where) => where.and({ operator_id: operatorId, id, status: 'failed' }))
    .returning(['id', 'kind', 'recipient', 'subject', 'status', 'attempts', 'last_error', 'created_at'])
    .executeTakeFirst();
