import { planeAt } from '@lotwarden/rules/tracking/geo.js';
import { LOT_CENTRE, restartApp, seedOperator, signInAs } from './app';

export const MINUTE = 60_000;
const plane = planeAt(LOT_CENTRE);

/** A location as the phone reports it, some metres east and north of the lot's centre. */
export function fixAt(timestamp, x, y = 0, accuracy = 5) {
  const { lat, lng } = plane.toPosition({ x, y });
  return { coords: { latitude: lat, longitude: lng, accuracy }, timestamp };
}

/** Fixes 30 s and 30 m apart, so that each is a ping. */
export const walk = (start, count) => Array.from({ length: count }, (_, n) => fixAt(start + n * 30_000, n * 30));

// Required on each use, so that these follow a restart of the app.
export const run = (name, ...args) => {
  const thunks = { ...require('../../store/shift/actions'), ...require('../../store/shift/route') };
  return require('../../store').store.dispatch(thunks[name](...args));
};
export const appState = () => require('../../store').store.getState();

/** A freshly started app with no screen, which records a shift that began `age` ago. */
export async function onShift(server, age = 60 * MINUTE) {
  const seeded = await seedOperator(server);
  const start = Date.now() - age;
  const started_at = new Date(start).toISOString();
  const shift = await seeded.officer.post('/shifts', { lot_id: seeded.lot.id, tracking: true, started_at });
  await restartApp();
  await signInAs(seeded.officer);
  await run('refreshShifts');
  await run('trackHere');
  const route = (id = shift.id) => seeded.manager.get(`/shifts/${id}/route`);
  const marker = async () => (await seeded.manager.get('/live')).items.find((item) => item.shift_id === shift.id);
  return { ...seeded, shift, start, route, marker };
}
