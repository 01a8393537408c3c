// Shared with the app's Jest tests. Everything here goes through the real API.
import { client } from '../../server/test/support/client.js';
import { draftIn, foundOperator } from '../../server/test/support/operator.js';

export { PASSWORD, SETUP_TOKEN } from '../../server/test/support/secrets.js';

export const LOT_CENTRE = { lat: 37.7749, lng: -122.4194 };

export const apiClient = (url, token) => client({ url }, token);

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
export async function seedOperator(server) {
  const founded = await foundOperator(server, {
    name: 'Harbor Parking',
    timezone: 'America/Los_Angeles',
    default_state: 'CA',
    lot: { name: 'North Lot', boundary: squareAround(LOT_CENTRE), partner_zone_code: '100' },
  });
  const { lot, type } = founded;
  const addUser = (role, full_name) => founded.addUser(role, { full_name });
  const [manager, officer] = await Promise.all([
    addUser('manager', 'Test Manager'),
    addUser('officer', 'Test Officer'),
  ]);

  /** Issues a violation as the manager, in a shift of its own, so that `issued_at` may be long past. */
  async function cite(fields = {}) {
    const issued_at = fields.issued_at ?? new Date().toISOString();
    const shift = await manager.post('/shifts', { lot_id: lot.id, tracking: false, started_at: issued_at });
    const violation = await manager.post('/violations', draftIn(shift, type, { issued_at, ...fields }));
    await manager.post(`/shifts/${shift.id}/end`, {});
    return violation;
  }

  return { ...founded, manager, officer, addUser, cite };
}
