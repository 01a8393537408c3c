import lookup from './lookup.store';
import maps from './maps.store';
import tickets from './tickets.store';
import tracker from './tracker.store';

/*
 * What each area adds to the store. The background task loads this too, so nothing here may import a screen.
 *
 *   reducers      {slice: reducer}
 *   persist       {slice: {version, omit?, migrate?}}: kept on disk for each user
 *   outboxKinds   see store/outbox/index.js
 *   effects       [(store) => stop]: run while someone is signed in and the app is open
 */
const areas = [lookup, tracker, tickets, maps];

export const reducers = Object.assign({}, ...areas.map((area) => area.reducers));
export const persist = Object.assign({}, ...areas.map((area) => area.persist));
export const effects = areas.flatMap((area) => area.effects ?? []);
export const outboxKinds = Object.fromEntries(
  areas.flatMap((area) => area.outboxKinds ?? []).map((kind) => [kind.kind, kind]),
);
