// Shared with the app's Jest tests. Everything here goes through the real API.
import { randomUUID } from 'node:crypto';
import { SETUP_TOKEN } from './serverProcess.js';

export const PASSWORD = 'a long test password';
export const LOT_CENTRE = { lat: 37.7749, lng: -122.4194 };

/** Calls the API with a token. Each method returns the reply's JSON, and throws on an error status. */
export function apiClient(url, token) {
  const call = (method) => async (path, body) => {
    const headers = {
      ...(body && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    };
    const response = await (globalThis.directFetch ?? fetch)(url + path, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  };
  return { get: call('GET'), post: call('POST'), patch: call('PATCH'), delete: call('DELETE') };
}

function squareAround({ lat, lng }, half = 0.001) {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  return { type: 'Polygon', coordinates: [corners.map(([x, y]) => [lng + x * half, lat + y * half])] };
}

/** A new operator with an admin, a manager, an officer, one lot and a $50 type. Each person is also an API client. */
export async function seedOperator({ url }) {
  const slug = `test-${randomUUID().slice(0, 8)}`;
  const anyone = apiClient(url);
  const person = ({ user, token }) => ({ ...user, password: PASSWORD, token, ...apiClient(url, token) });

  const account = { email: `admin@${slug}.test`, full_name: 'Test Admin', password: PASSWORD };
  const details = { name: 'Harbor Parking', portal_slug: slug, timezone: 'America/Los_Angeles' };
  const operator = await anyone.post('/operators', { setup_token: SETUP_TOKEN, ...details, admin: account });
  const admin = person(await anyone.post('/auth/login', { email: account.email, password: PASSWORD }));

  async function addUser(role, full_name) {
    const email = `${role}-${randomUUID().slice(0, 8)}@${slug}.test`;
    const { invite_token } = await admin.post('/users', { email, full_name, role });
    return person(await anyone.post('/auth/accept-invite', { invite_token, password: PASSWORD }));
  }

  const [manager, officer, lot, type] = await Promise.all([
    addUser('manager', 'Test Manager'),
    addUser('officer', 'Test Officer'),
    admin.post('/lots', { name: 'North Lot', boundary: squareAround(LOT_CENTRE), partner_zone_code: '100' }),
    admin.post('/violation-types', { code: 'NP', label: 'No payment', fine_cents: 5000 }),
    admin.patch('/operator', { default_state: 'CA' }),
  ]);

  /** Issues a violation as the manager, in a shift of its own, so that `issued_at` may be long past. */
  async function cite(fields) {
    const issued_at = fields.issued_at ?? new Date().toISOString();
    const shift = await manager.post('/shifts', { lot_id: lot.id, tracking: false, started_at: issued_at });
    const ticket = { client_uuid: randomUUID(), shift_id: shift.id, lot_id: lot.id, type_id: type.id, state: 'CA' };
    const violation = await manager.post('/violations', { ...ticket, issued_at, ...fields });
    await manager.post(`/shifts/${shift.id}/end`, {});
    return violation;
  }

  return { operator, admin, manager, officer, lot, type, addUser, cite };
}
