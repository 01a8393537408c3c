import { HOUR, MINUTE, SECOND, toInstant } from '#rules/time.js';
import { planeAt } from '#rules/tracking/geo.js';

/** A new officer on a shift that began `ago`, who walks east from the lot's first corner at a metre a second. */
export async function onPatrol(server, op, { ago = 2 * HOUR, start = server.clock.now() - ago, ...person } = {}) {
  const officer = await op.addUser('officer', person);
  const shift = await officer.post('/shifts', { lot_id: op.lot.id, tracking: true, started_at: toInstant(start) }, 201);
  const path = `/shifts/${shift.id}`;
  const [lng, lat] = op.lot.boundary.coordinates[0][0];
  const plane = planeAt({ lat, lng });
  const at = (minutes) => toInstant(start + minutes * MINUTE);

  return {
    officer,
    shift,
    path,
    at,
    walk: (minutes) =>
      Array.from({ length: minutes * 2 + 1 }, (_, step) => ({
        ...plane.toPosition({ x: step * 30, y: 0 }),
        accuracy_m: 5,
        recorded_at: toInstant(start + step * 30 * SECOND),
      })),
    send: (pings) => officer.post(`${path}/pings`, { pings }, 200),
    end: (minutes) => officer.post(`${path}/end`, { ended_at: at(minutes) }, 200),
    route: () => officer.get(`${path}/route`),
    cite: (minutes, plate) =>
      officer.post('/violations', op.draft({ shift_id: shift.id, plate, issued_at: at(minutes), offline: true }), 201),
  };
}
