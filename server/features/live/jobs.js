import { scopeFor } from '../../db/scope.js';
import { managersRoom } from '../../http/sockets.js';
import { perContext } from '../../perContext.js';
import { followMarkers } from './markers.js';

const followersOf = perContext(() => new Map());

const watchedOperators = (io) =>
  new Set([...io.of('/').sockets.values()].map(({ data }) => data.user?.operator_id).filter(Boolean));

/** Each server tells only its own sockets, since every server reads the same changes from the database. */
async function pushPositions(context) {
  const followers = followersOf(context);
  const watched = watchedOperators(context.io);
  for (const operatorId of followers.keys()) if (!watched.has(operatorId)) followers.delete(operatorId);
  for (const operatorId of watched) {
    if (!followers.has(operatorId)) followers.set(operatorId, followMarkers(scopeFor(context, operatorId)));
    const markers = await followers.get(operatorId)();
    if (markers.length > 0) context.io.local.to(managersRoom(operatorId)).emit('positions', markers);
  }
}

export const jobs = [{ name: 'positions', everyMs: 250, run: pushPositions }];
