import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { client, draftIn, eventually, FINE_CENTS, form, foundOperator, image } from '../../support/index.js';
import { sendPayment } from '../../support/webhook.js';

const PATIENCE_MS = 90_000;

/** Sends as a phone does: again after a fault, but not after a refusal, which would strand the work. */
const resend = (attempt) => eventually(attempt, PATIENCE_MS, (error) => error.status < 500);

async function download(url, token) {
  const reply = await fetch(url, { headers: { authorization: `Bearer ${token}` } });
  assert.equal(reply.status, 200);
  return Buffer.from(await reply.arrayBuffer());
}

export const payInFull = (server, violation) => sendPayment(server, violation, FINE_CENTS, `ref-${violation.id}`);

/** An operator with a lot and a type, whose admin is on shift. */
export async function operatorAtWork(server) {
  const founded = await foundOperator(server);
  const { email, password, token, post } = founded.admin;
  const shift = await post('/shifts', { lot_id: founded.lot.id, tracking: true });
  return { ...founded, signIn: { email, password }, token, shift, draft: () => draftIn(shift, founded.type) };
}

/**
 * Six phones at once issue tickets and upload a photo of each, and each is then paid, until `finish()`. Every call
 * goes to `nextServer()` and is resent until it is acknowledged. `finish()` gives what was acknowledged.
 */
export function keepWorking(operator, nextServer) {
  const acknowledged = [];
  const post = (path, body) => resend(() => client(nextServer(), operator.token).post(path, body));
  let isFinishing = false;
  async function phone() {
    while (!isFinishing) {
      const violation = await post('/violations', operator.draft());
      const photo = await post(`/violations/${violation.id}/photos`, form({ photo: await image(96, 96) }));
      await resend(() => payInFull(nextServer(), violation));
      acknowledged.push({ id: violation.id, number: violation.number, photo_id: photo.id });
    }
  }
  const working = Promise.all(Array.from({ length: 6 }, phone));
  working.catch(() => (isFinishing = true));
  return {
    /** Resolves once `count` more tickets have gone all the way. */
    async advance(count) {
      const goal = acknowledged.length + count;
      while (acknowledged.length < goal) await Promise.race([working, sleep(5)]);
    },
    async finish() {
      isFinishing = true;
      await working;
      return acknowledged;
    },
  };
}

/** Every page of a list. */
export async function allOf(user, path) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await user.get(`${path}?${new URLSearchParams({ limit: 500, cursor })}`);
    items.push(...page.items);
    cursor = page.next_cursor;
  }
  return items;
}

/** The server holds what it acknowledged, once, and nothing else. */
export async function assertHoldsExactly(server, token, acknowledged) {
  const admin = client(server, token);
  const stored = await allOf(admin, '/violations');
  const numbersOf = (violations) => violations.map(({ number }) => number).sort();
  assert.deepEqual(numbersOf(stored), numbersOf(acknowledged));
  assert.equal(new Set(numbersOf(stored)).size, stored.length);

  for (const { id, number, photo_id } of acknowledged) {
    const record = await admin.get(`/violations/${id}`);
    assert.deepEqual(
      [record.number, record.status, record.flags, record.payments.length, record.photos.map((photo) => photo.id)],
      [number, 'paid', [], 1, [photo_id]],
    );
    // Decoding every pixel fails on a file that was cut short.
    await sharp(await download(new URL(record.photos[0].url, server.url), token))
      .raw()
      .toBuffer();
  }
}
