import { takeShot } from './native/pickers';

/** Loads the operator's rules and plates, and starts a shift, through the running app's own store. */
export async function beginShift(store, lot, beforeStart) {
  await store.dispatch(require('../../store/reference/refresh').refreshReference());
  await store.dispatch(require('../../store/plates').syncPlates());
  await beforeStart?.();
  await store.dispatch(require('../../store/shift/actions').startShift(lot));
}

/** Saves a ticket as the form does, and returns its `client_uuid`. */
export async function saveTicket(store, { plate, type, photoCount = 1 }) {
  const photos = [];
  while (photos.length < photoCount) {
    photos.push(await require('../../device/photoFiles').keepPhoto((await takeShot(32, 24)).uri));
  }
  const shift = require('../../store/shift/selectors').selectOpenShift(store.getState());
  const form = { key: plate, shift, vehicle: { plate, state: 'CA' }, values: { type_id: type.id, photos } };
  return store.dispatch(require('../../store/tickets/issue').issueTicket(form));
}

export const queued = (store) => store.getState().outbox.entries;

/** The operator's violations in full, newest first. */
export async function violationsOnServer(manager) {
  const { items } = await manager.get('/violations?limit=500');
  return Promise.all(items.map(({ id }) => manager.get(`/violations/${id}`)));
}
