import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signIn } from '../cli/demo/apiClient.js';
import { seedDemo } from '../cli/demo/seed.js';
import { startSimulator } from '../cli/demo/simulator.js';
import { eventually, startTestServer } from './support/index.js';

test('the demo has a history, and its simulated officers appear on the live map', async (t) => {
  const setupToken = 'the-set-up-token-of-the-demo-test';
  const { url, stop } = await startTestServer({ env: { SETUP_TOKEN: setupToken } });
  t.after(stop);
  const { signIns, simulated } = await seedDemo({ url, setupToken, days: 2 });
  const manager = await signIn(
    url,
    signIns.find(({ role }) => role === 'manager'),
  );
  const { items } = await manager.get('/reports/productivity');
  assert.equal(items.length, 6);
  assert.ok(items.every((officer) => officer.distance_m > 1000 && officer.lookups > 0));

  const errors = [];
  const simulator = startSimulator({ url, officers: simulated, onError: (error) => errors.push(error) });
  try {
    await eventually(async () => {
      const { items: markers } = await manager.get('/live');
      assert.deepEqual([markers.length, markers.filter((marker) => marker.position).length], [5, 4]);
    }, 90_000);
  } finally {
    await simulator.stop();
  }
  assert.deepEqual(errors, []);
});
