import { hasRole } from '#rules/roles.js';
import { SECOND } from '#rules/time.js';
import { scopeFor } from '../../db/scope.js';
import { managersRoom } from '../../http/sockets.js';
import { perContext } from '../../perContext.js';
import { followMarkers } from './markers.js';

/** Longer than any handshake, during which an operator is followed for a socket that is in no room yet. */
const UNWATCHED_FOR = 60 * SECOND;

const followersOf = perContext(() => new Map());

async function follow(context, operatorId) {
  const followers = followersOf(context);
  if (!followers.has(operatorId)) {
    const changes = await followMarkers(scopeFor(context, operatorId));
    if (!followers.has(operatorId)) followers.set(operatorId, { changes });
  }
  followers.get(operatorId).watchedAt = performance.now();
}

/** A manager's socket connects only once its operator is followed, so every later change is pushed to it. */
export function start(context) {
  context.io.use(({ data: { user } }, next) => {
    if (!hasRole(user, 'manager')) return next();
    follow(context, user.operator_id).then(
      () => next(),
      () => next(new Error('unavailable')),
    );
  });
}

/** Each server tells only its own sockets, since every server reads the same changes from the database. */
async function pushPositions(context) {
  const followers = followersOf(context);
  for (const [operatorId, follower] of followers) {
    const room = managersRoom(operatorId);
    const markers = await follower.changes();
    if (markers.length > 0) context.io.local.to(room).emit('positions', markers);
    if (context.io.of('/').adapter.rooms.has(room)) follower.watchedAt = performance.now();
    else if (performance.now() - follower.watchedAt > UNWATCHED_FOR) followers.delete(operatorId);
  }
}

export const jobs = [{ name: 'positions', everyMs: 250, run: pushPositions }];
