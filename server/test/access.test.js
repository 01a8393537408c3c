import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { ROLES } from '#rules/roles.js';
import { HOUR, toInstant } from '#rules/time.js';
import { loadRoutes } from '../features/index.js';
import { client, form, image, newOperator, startTestServer } from './support/index.js';

const server = await startTestServer();
after(() => server.stop());
const [owner, other] = [await newOperator(server), await newOperator(server)];
const anyone = client(server);
const inHours = (hours) => toInstant(server.clock.now() + hours * HOUR);

// The owner gets one record of every kind. No reply to another operator may hold an id of theirs, or this word.
const MARK = 'OWNERS';
const vehicle = { plate: `${MARK}1`, state: 'CA' };
const right = { ...vehicle, valid_from: inHours(24), valid_until: null };
const event = { lot_id: owner.lot.id, name: MARK, starts_at: inHours(24), ends_at: inHours(25) };
const violation = await owner.cite({ ...vehicle, notes: MARK });
const disputed = await owner.cite({ plate: `${MARK}2` });
const photoForm = async (field) => form({ [field]: await image() });
const photo = await owner.officer.post(`/violations/${violation.id}/photos`, await photoForm('photo'));
const found = await anyone.post(`/portal/${owner.slug}/find`, { number: disputed.number, plate: disputed.plate });
const plea = { email: 'driver@example.test', reason: `${MARK} had paid at the machine.`, images: await image() };
await client(server, found.access_token).post(`/portal/${owner.slug}/dispute`, form(plea));
const [dispute] = (await owner.admin.get('/disputes')).items;
const ids = {
  users: owner.officer.id,
  lots: owner.lot.id,
  'violation-types': owner.type.id,
  shifts: owner.shift.id,
  violations: violation.id,
  photos: photo.id,
  disputes: dispute.id,
  mail: (
    await server.context.db
      .selectFrom('mails')
      .select('id')
      .where('operator_id', '=', owner.operator.id)
      .executeTakeFirstOrThrow()
  ).id,
  'block-entries': (await owner.admin.post('/block-entries', { ...vehicle, reason: MARK })).id,
  events: (await owner.admin.post('/events', event)).id,
  permits: (await owner.admin.post('/partner/permits', right)).id,
};

const RANGE = `from=${inHours(-48)}&to=${inHours(48)}`;
const inOwnersLot = `plate=ANY1&state=CA&lot_id=${owner.lot.id}`;
const csv = (body) => ({ body: Buffer.from(body), headers: { 'content-type': 'text/csv' } });
const foreign = (request) => ({ ...request, status: 404 });

/**
 * Each staff route's lowest role, and a valid request. Sent by another operator's admin, it must get 404 where its
 * path names a record of the owner or it is marked `foreign`, and otherwise succeed with nothing of the owner's.
 */
const STAFF_ROUTES = {
  'GET /me': ['officer'],
  'GET /operator': ['officer'],
  'PATCH /operator': ['admin', { body: { name: 'Renamed' } }],
  'POST /operator/logo': ['admin', { body: await photoForm('logo') }],
  'DELETE /operator/logo': ['admin'],
  'POST /operator/feed-key': ['admin'],
  'GET /users': ['manager'],
  'POST /users': [
    'admin',
    foreign({ body: { email: 'new@example.test', full_name: 'New', role: 'officer', lot_ids: [owner.lot.id] } }),
  ],
  'PATCH /users/:id': ['admin', { body: { active: false } }],
  'POST /users/:id/password-link': ['admin'],
  'POST /auth/password': ['officer', { body: {}, status: 400 }],
  'GET /lots': ['officer'],
  'POST /lots': [
    'manager',
    foreign({ body: { name: 'New', boundary: owner.lot.boundary, type_ids: [owner.type.id] } }),
  ],
  'PATCH /lots/:id': ['manager', { body: { name: 'Renamed' } }],
  'GET /violation-types': ['officer'],
  'POST /violation-types': ['manager', { body: { code: 'NEW', label: 'New', fine_cents: 100 } }],
  'PATCH /violation-types/:id': ['manager', { body: { fine_cents: 1 } }],
  'DELETE /violation-types/:id': ['manager'],
  'GET /block-entries': ['officer'],
  'POST /block-entries': ['manager', { body: { plate: 'NEW1', state: 'CA', reason: 'New' } }],
  'DELETE /block-entries/:id': ['manager'],
  'POST /block-entries/import': ['manager', csv('plate,state,reason\nNEW2,CA,New')],
  'GET /events': ['officer'],
  'POST /events': ['manager', foreign({ body: event })],
  'DELETE /events/:id': ['manager'],
  'GET /lookup': ['officer', foreign({ query: inOwnersLot })],
  'GET /partner/check': ['officer', foreign({ query: `${inOwnersLot}&kind=permit` })],
  'POST /partner/records': ['manager', { body: { records: [{ ...right, kind: 'permit', ref: '1', plate: 'NEW3' }] } }],
  'GET /partner/permits': ['manager'],
  'POST /partner/permits': ['manager', { body: { ...right, plate: 'NEW4' } }],
  'DELETE /partner/permits/:id': ['manager'],
  'POST /partner/permits/import': ['manager', csv('plate,valid_from,valid_until\nNEW5,2020-01-01,')],
  'GET /sync/reference': ['officer'],
  'GET /sync/violations': ['officer'],
  'GET /sync/violation-changes': ['officer'],
  'GET /sync/block-changes': ['officer'],
  'POST /shifts': ['officer', foreign({ body: { lot_id: owner.lot.id, tracking: true } })],
  'GET /shifts': ['officer'],
  'GET /shifts/:id': ['officer'],
  'PATCH /shifts/:id': ['officer', { body: { tracking: false } }],
  'POST /shifts/:id/end': ['officer'],
  'POST /shifts/:id/pings': ['officer', { body: { pings: [{ lat: 1, lng: 1, recorded_at: inHours(-1) }] } }],
  'POST /shifts/:id/lookups': [
    'officer',
    { body: { lookups: [{ id: randomUUID(), ...vehicle, looked_up_at: inHours(-1) }] } },
  ],
  'GET /shifts/:id/route': ['officer'],
  'GET /live': ['manager'],
  'GET /reports/productivity': ['manager', { query: RANGE }],
  'GET /reports/productivity/export': ['manager', { query: RANGE }],
  'POST /violations': ['officer', foreign({ body: owner.draft() })],
  'GET /violations': ['officer'],
  'GET /violations/export': ['manager'],
  'GET /violations/:id': ['officer'],
  'POST /violations/:id/photos': ['officer', { body: await photoForm('photo') }],
  'GET /photos/:id': ['officer'],
  'POST /violations/:id/void': ['manager', { body: { reason: 'Mistake' } }],
  'POST /violations/:id/clear-flags': ['manager', { body: { note: 'Seen' } }],
  'POST /violations/:id/cash-payment': ['manager'],
  'GET /disputes': ['manager'],
  'GET /disputes/:id': ['manager'],
  'GET /disputes/:id/attachments/:index': ['manager', { params: { index: '0' } }],
  'POST /disputes/:id/review': ['manager', { body: { decision: 'dismissed', note: 'Accepted' } }],
  'GET /mail': ['manager'],
  'GET /mail/outbox': ['admin'],
  'POST /mail/:id/resend': ['manager'],
};

/** These take a driver's token for one ticket, which staff tokens must not stand in for. */
const DRIVER_ROUTES = [
  'GET /portal/:slug/violation',
  'GET /portal/:slug/photos/:id',
  'POST /portal/:slug/checkout',
  'POST /portal/:slug/dispute',
];

/** These need no sign-in: what they give is public, or a secret in the request guards it. */
const OPEN_ROUTES = [
  'GET /health',
  'GET /openapi.json',
  'GET /setup',
  'POST /operators',
  'POST /auth/login',
  'POST /auth/refresh',
  'POST /auth/logout',
  'POST /auth/accept-invite',
  'GET /logos/:slug',
  'GET /portal/:slug',
  'POST /portal/:slug/find',
  'POST /webhooks/payment',
  'GET /test-checkout/:id',
  'POST /test-checkout/:id',
];

function send(caller, name, { body, query, headers, params } = {}) {
  const [method, pattern] = name.split(' ');
  const path = pattern.replace(/([\w-]+)\/:(\w+)/g, (_, kind, param) => {
    const value = params?.[param] ?? (param === 'slug' ? owner.slug : ids[kind]);
    assert.ok(value, `${name} needs a record of the owner's for :${param}`);
    return `${kind}/${value}`;
  });
  const hasBody = method === 'POST' || method === 'PATCH';
  return caller.call(method, query ? `${path}?${query}` : path, hasBody ? (body ?? {}) : undefined, headers);
}

const LISTS = ['operator', 'users', 'lots', 'violation-types', 'block-entries', 'events', 'partner/permits'];
const ownersRecords = () =>
  Promise.all([...LISTS, 'violations', 'disputes'].map((list) => owner.admin.get(`/${list}`)));
const before = await ownersRecords();

test('every route is listed here', async () => {
  const served = (await loadRoutes()).map(({ method, path }) => `${method} ${path}`);
  assert.deepEqual(served.sort(), [...Object.keys(STAFF_ROUTES), ...DRIVER_ROUTES, ...OPEN_ROUTES].sort());
});

for (const [name, [role, request = {}]] of Object.entries(STAFF_ROUTES)) {
  test(`${name} keeps out strangers, roles below ${role} and other operators`, async () => {
    assert.equal((await send(anyone, name, request)).status, 401);
    assert.equal((await send(client(server, found.access_token), name, request)).status, 401);
    for (const lower of ROLES.slice(0, ROLES.indexOf(role))) {
      assert.equal((await send(owner[lower], name, request)).status, 403, lower);
    }

    const { status, body } = await send(other.admin, name, request);
    const text = JSON.stringify(body);
    const refusal = request.status ?? (name.includes(':') ? 404 : null);
    assert.ok(refusal ? status === refusal : status < 300, `${status} ${text}`);
    for (const secret of [MARK, owner.operator.id, ...Object.values(ids)]) assert.ok(!text.includes(secret), text);
  });
}

for (const name of DRIVER_ROUTES) {
  test(`${name} keeps out strangers, staff and another operator's portal`, async () => {
    assert.equal((await send(anyone, name)).status, 401);
    assert.equal((await send(owner.admin, name)).status, 401);
    const elsewhere = await send(client(server, found.access_token), name, { params: { slug: other.slug } });
    assert.ok([401, 404].includes(elsewhere.status), String(elsewhere.status));
  });
}

test("none of that changed the owner's records", async () => {
  assert.deepEqual(await ownersRecords(), before);
});
