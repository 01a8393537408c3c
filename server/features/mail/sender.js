import { randomUUID } from 'node:crypto';

const RETRY_DELAYS_MS = [2_000, 10_000, 120_000];
const CLAIM_MS = 15_000;
const POLL_MS = 500;
const AT_ONCE = 5;
const MAX_ERROR_LENGTH = 300;

/** Sends queued mail. Any number of servers may run one over the same database. `now()` gives epoch milliseconds. */
export function createMailSender({ db, mail, now, log }) {
  const sending = new Set();
  const rounds = new Set();
  let timer;
  const instant = (ahead = 0) => new Date(now() + ahead).toISOString();
  const report = (error) => log.error({ err: error }, 'The mail queue could not be read or updated');
  const isDue = (where) => where('status', '=', 'queued').and('next_attempt_at', '<=', instant());
  const update = (executor, { id, claim }, changes) =>
    executor.updateTable('mails').set(changes).where('id', '=', id).where('claim', '=', claim).execute();

  /** A claim only puts the next attempt off, so the mail of a server that dies falls due again by itself. */
  const claim = (id) =>
    db
      .updateTable('mails')
      .set({ claim: randomUUID(), next_attempt_at: instant(CLAIM_MS) })
      .where('id', '=', id)
      .where(isDue)
      .returningAll()
      .executeTakeFirst();

  const recordSuccess = (row) =>
    db.transaction().execute(async (trx) => {
      const sent_at = instant();
      // The text may hold a sign-in link, so it is kept only for the outbox screen.
      await update(trx, row, { status: 'sent', sent_at, claim: null, text: mail.isOutbox ? row.text : null });
      if (!row.dispute_id) return;
      await trx.updateTable('disputes').set({ email_sent_at: sent_at }).where('id', '=', row.dispute_id).execute();
    });

  function recordFailure(row, error) {
    const delay = RETRY_DELAYS_MS[row.attempts];
    log.warn({ mail: row.id, reason: error.message }, 'A mail was not sent');
    return update(db, row, {
      status: delay ? 'queued' : 'failed',
      attempts: row.attempts + 1,
      next_attempt_at: instant(delay),
      claim: null,
      last_error: error.message.replaceAll('\0', '').slice(0, MAX_ERROR_LENGTH),
    });
  }

  async function attempt({ id, name }) {
    const row = await claim(id);
    if (!row) return;
    const renew = () => update(db, row, { next_attempt_at: instant(CLAIM_MS) }).catch(report);
    const renewal = setInterval(renew, CLAIM_MS / 3).unref();
    try {
      await mail.send({ id, fromName: name, to: row.recipient, subject: row.subject, text: row.text }).then(
        () => recordSuccess(row),
        (error) => recordFailure(row, error),
      );
    } finally {
      clearInterval(renewal);
    }
  }

  function track(running, work) {
    const settled = work.catch(report).finally(() => running.delete(settled));
    running.add(settled);
    return settled;
  }

  /** Resolves once the mail that it took up has had its attempt. */
  async function sendDue() {
    if (sending.size >= AT_ONCE) return;
    const due = await db
      .selectFrom('mails')
      .select(({ selectFrom }) => [
        'id',
        selectFrom('operators').select('name').whereRef('operators.id', '=', 'mails.operator_id').as('name'),
      ])
      .where(isDue)
      .orderBy('next_attempt_at')
      .limit(AT_ONCE - sending.size)
      .execute();
    await Promise.all(due.map((row) => track(sending, attempt(row))));
  }

  return {
    sendDue,
    start() {
      timer = setInterval(() => track(rounds, sendDue()), POLL_MS);
    },
    async stop() {
      clearInterval(timer);
      await Promise.all(rounds);
    },
  };
}
