import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { hasRole } from '#rules/roles.js';
import { scopeOfToken } from './guard.js';

export const managersRoom = (operatorId) => `managers:${operatorId}`;
export const userRoom = (userId) => `user:${userId}`;
export const sessionRoom = (sessionId) => `session:${sessionId}`;

/** Sockets sign in at the handshake. Servers that share a PostgreSQL reach each other's sockets through it. */
export function createSockets(httpServer, context, pool) {
  const io = new Server(httpServer, { serveClient: false, maxHttpBufferSize: 10_000 });
  if (pool)
    io.adapter(createAdapter(pool, { errorHandler: (err) => context.log.warn({ err }, 'socket relay failed') }));
  io.use((socket, next) =>
    scopeOfToken(context, socket.handshake.auth.token).then(
      ({ user }) => {
        socket.data.user = user;
        next();
      },
      (error) => next(new Error(error.status === 401 ? 'unauthorized' : 'unavailable')),
    ),
  );
  io.on('connection', (socket) => {
    const { user } = socket.data;
    socket.join([userRoom(user.id), sessionRoom(user.session_id)]);
    if (hasRole(user, 'manager')) socket.join(managersRoom(user.operator_id));
  });
  return io;
}
