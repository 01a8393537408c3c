import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { createMail } from '../adapters/mail/index.js';
import { up } from '../db/migrations/050-portal.js';
import { createMailSender, queueMail, resendMail } from '../features/mail/index.js';

const log = { warn() {}, error: ({ err }) => assert.ifError(err) };

/** One queued decision, and a real SMTP server that refuses its first `failures` mails. */
async function setUp(t, failures) {
  const world = { time: Date.UTC(2027, 0, 1), tries: 0, delivered: [] };
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, done) {
      const message = await PostalMime.parse(Buffer.concat(await stream.toArray()));
      world.tries += 1;
      if (world.tries <= failures) return done(Object.assign(new Error('Try later'), { responseCode: 451 }));
      world.delivered.push(message);
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const db = new Kysely({ dialect: new SqliteDialect({ database: new Database(':memory:') }) });
  t.after(() => Promise.all([db.destroy(), new Promise((done) => smtp.close(done))]));
  await up(db);
  await db.schema.createTable('operators').addColumn('id', 'text').addColumn('name', 'text').execute();
  await db.insertInto('operators').values({ id: 'o', name: 'Café, "North" <Lots>' }).execute();
  const filed = { violation_id: 'v', email: 'driver@example.com', reason: 'r', attachment_paths: '[]', created_at: '' };
  await db
    .insertInto('disputes')
    .values({ ...filed, id: 'd', operator_id: 'o', status: 'dismissed' })
    .execute();
  const letter = { operator_id: 'o', kind: 'decision', dispute_id: 'd', to: filed.email, subject: 'S', text: 'T' };
  await queueMail(db, letter, world.time);

  const mail = createMail({ SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` });
  const sender = (adapter = mail) => createMailSender({ db, mail: adapter, now: () => world.time, log });
  const rowOf = (table) => db.selectFrom(table).selectAll().executeTakeFirstOrThrow();
  async function twoSendersAfter(ms) {
    world.time += ms;
    await Promise.all([sender().sendDue(), sender().sendDue()]);
    return world.tries;
  }
  return { world, db, sender, rowOf, twoSendersAfter };
}

test('an SMTP server that fails twice gets exactly one mail, after backing off', async (t) => {
  const { world, rowOf, twoSendersAfter } = await setUp(t, 2);
  for (const [wait, tries] of [
    [0, 1],
    [1_999, 1],
    [1, 2],
    [9_999, 2],
  ])
    assert.equal(await twoSendersAfter(wait), tries);
  assert.equal((await rowOf('disputes')).email_sent_at, null);
  await twoSendersAfter(1);
  assert.equal((await rowOf('disputes')).email_sent_at, new Date(world.time).toISOString());
  await twoSendersAfter(3_600_000);
  assert.deepEqual(
    world.delivered.map(({ from }) => from.name),
    ['Café, "North" <Lots>'],
  );
  assert.equal((await rowOf('mails')).text, null);
});

test('a mail fails after three retries, and only its own operator can resend it', async (t) => {
  const { world, db, rowOf, twoSendersAfter } = await setUp(t, 4);
  for (let round = 0; round < 6; round += 1) await twoSendersAfter(120_000);
  const { id, status, last_error } = await rowOf('mails');
  assert.deepEqual([world.tries, status], [4, 'failed']);
  assert.match(last_error, /Try later/);
  assert.equal(await resendMail(db, 'other', id, world.time), undefined);
  await resendMail(db, 'o', id, world.time);
  await twoSendersAfter(0);
  assert.equal(world.delivered.length, 1);
  assert.equal(await resendMail(db, 'o', id, world.time), undefined);
});

test('the mail of a sender that went silent is taken over once its claim ends', async (t) => {
  const { world, sender, twoSendersAfter } = await setUp(t, 0);
  t.mock.timers.enable({ apis: ['setInterval'] });
  await new Promise((claimed) => sender({ send: () => new Promise(() => claimed()) }).sendDue());
  assert.equal(await twoSendersAfter(14_999), 0);
  await twoSendersAfter(1);
  assert.equal(world.delivered.length, 1);
});
