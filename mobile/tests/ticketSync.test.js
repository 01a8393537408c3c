import fc from 'fast-check';
import {
  eventually,
  phone,
  restartApp,
  seedOperator,
  setAirplaneMode,
  signInAs,
  withServer,
  flush,
} from './support/app';
import { never } from './support/phone';
import { beginShift, queued, saveTicket, violationsOnServer } from './support/tickets';

const server = withServer();
let officer, manager, lot, type, addUser;
beforeEach(async () => ({ officer, manager, lot, type, addUser } = await seedOperator(server)));

const failure = (status) => Response.json({ error: { code: 'failed', message: 'It failed.' } }, { status });
const dropped = () => Promise.reject(new TypeError('Network request failed'));
const photosOnPhone = () => [...phone.files.keys()].filter((uri) => uri.includes('/photo-'));

async function offlineShift() {
  const store = await signInAs(officer);
  await beginShift(store, lot, () => setAirplaneMode(true));
  return store;
}

test('200 tickets through a bad link and restarts reach the server exactly once, with every photo', async () => {
  const rolls = fc.sample(fc.noBias(fc.nat(99)), { seed: 2027, numRuns: 5000 });
  const faults = { requestDropped: 0, replyDropped: 0, 401: 0, 500: 0, killed: 0 };
  const note = (fault, outcome) => {
    faults[fault] += 1;
    return outcome;
  };
  let store = await offlineShift();
  let killOnce = null;
  setAirplaneMode(false);
  phone.link = async ({ path }, forward) => {
    const roll = rolls.pop() ?? 99;
    if (killOnce && path.startsWith('/violations')) {
      await (await forward()).text();
      killOnce();
      return note('killed', never());
    }
    if (roll < 10) return note('requestDropped', dropped());
    if (roll < 20)
      return note(
        'replyDropped',
        forward()
          .then((reply) => reply.text())
          .then(dropped),
      );
    if (roll < 28) return note(500, failure(500));
    return roll < 36 && path !== '/auth/refresh' ? note(401, failure(401)) : forward();
  };

  const made = new Map();
  for (let count = 1; count <= 200; count += 1) {
    const photoCount = 1 + (count % 2);
    if (count % 25 === 0) {
      // Dies just after the server has stored something, and before the phone has heard so.
      setAirplaneMode(true);
      made.set(await saveTicket(store, { plate: `T${count}`, type, photoCount }), photoCount);
      await flush();
      setAirplaneMode(false);
      const death = new Promise((resolve) => (killOnce = () => resolve(true)));
      while (!(await Promise.race([death, flush()])));
      killOnce = null;
      store = await restartApp();
    } else made.set(await saveTicket(store, { plate: `T${count}`, type, photoCount }), photoCount);
    if (count % 7 === 0) await flush();
  }
  for (let turn = 0; queued(store).length > 0 && turn < 2000; turn += 1) await flush();

  const violations = await violationsOnServer(manager);
  expect(violations).toHaveLength(200);
  expect(new Map(violations.map(({ client_uuid, photos }) => [client_uuid, photos.length]))).toEqual(made);
  expect([queued(store), photosOnPhone()]).toEqual([[], []]);
  expect(Math.min(...Object.values(faults))).toBeGreaterThanOrEqual(8);
}, 300_000);

test('a refused ticket and a failing one hold up nothing, and the refused one stays until acknowledged', async () => {
  let store = await offlineShift();
  for (const plate of ['BLOCKED', 'FAILING', 'SOUND']) await saveTicket(store, { plate, type });
  await store.dispatch(require('../store/shift/actions').endShift());
  await manager.post('/block-entries', { plate: 'BLOCKED', state: 'CA', reason: 'Client vehicle' });
  phone.link = ({ body }, forward) => (String(body).includes('FAILING') ? failure(500) : forward());
  setAirplaneMode(false);
  await flush();
  expect(await violationsOnServer(manager)).toMatchObject([{ plate: 'SOUND', photos: [{}] }]);

  phone.link = null;
  store = await restartApp();
  await flush();
  expect(await violationsOnServer(manager)).toHaveLength(2);
  expect(queued(store)).toMatchObject([{ refused: { message: expect.stringContaining('Client vehicle') } }]);

  await store.dispatch(require('../store/outbox').acknowledgeRefusal(queued(store)));
  expect([queued(store), photosOnPhone()]).toEqual([[], []]);
});

test('the queue outlasts a sign-out and goes out only as its author', async () => {
  const colleague = await addUser('officer', 'Second Officer');
  const store = await offlineShift();
  await saveTicket(store, { plate: 'MINE', type });
  await store.dispatch(require('../store/account').signOut());
  setAirplaneMode(false);

  await signInAs(colleague);
  await flush();
  expect([queued(store), await violationsOnServer(manager)]).toEqual([[], []]);

  await signInAs(officer);
  await flush();
  expect(await violationsOnServer(manager)).toMatchObject([{ plate: 'MINE', officer_id: officer.id, photos: [{}] }]);
});

test('a refusal stops a ticket while its officer waits, but a slow one cannot undo a printed ticket', async () => {
  const store = await signInAs(officer);
  await beginShift(store, lot);
  const valid_from = new Date(Date.now() - 3_600_000).toISOString();
  await manager.post('/partner/records', {
    records: [{ kind: 'permit', ref: '1', plate: 'PAID', valid_from, valid_until: null }],
  });
  await expect(saveTicket(store, { plate: 'PAID', type })).rejects.toMatchObject({ code: 'override_required' });
  await flush();
  expect([queued(store), await violationsOnServer(manager)]).toEqual([[], []]);

  let release;
  const held = new Promise((resolve) => (release = resolve));
  phone.link = (_, forward) => held.then(forward);
  await saveTicket(store, { plate: 'PAID', type });
  release();
  await eventually(() => queued(store).length === 0);
  expect(await violationsOnServer(manager)).toMatchObject([{ flags: ['paid_at_issue'], photos: [{}] }]);
});
