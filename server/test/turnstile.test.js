import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTurnstile } from '../http/turnstile.js';

test('a crowd passes one at a time and in order, and those past the limit are told when to come back', async () => {
  const pass = createTurnstile({ gapMs: 5, maxWaiting: 3 });
  await pass();
  const passed = [];
  const crowd = ['first', 'second', 'third'].map((name) => pass().then(() => passed.push(name)));
  await assert.rejects(pass(), { status: 429, details: { retry_after_s: 1 } });

  await crowd[0];
  assert.deepEqual(passed, ['first']);
  await Promise.all(crowd);
  assert.deepEqual(passed, ['first', 'second', 'third']);
  await assert.doesNotReject(pass());
});
