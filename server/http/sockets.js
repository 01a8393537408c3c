import { createAdapter } from '@socket.io/postgres-adapter';
import jwt from 'jsonwebtoken';
import { Server } from 'socket.io';
import { hasRole } from '#rules/roles.js';
import { scopeOfToken } from './guard.js';

export const managersRoom = (operatorId) => `managers:${operatorId}`;
export const userRoom = (userId) => `user:${userId}`;
export const sessionRoom = (sessionId) => `session:${sessionId}`;

function closeWithToken(socket) {
  const { exp } = jwt.decode(socket.handshake.auth.token);
  const timer = setTimeout(() => socket.disconnect(true), exp * 1000 - Date.now());
  socket.on('disconnect', () => clearTimeout(timer));
}

/**
 * A socket signs in at the handshake, and lasts no longer than its token. Servers that share a PostgreSQL reach each
 * other's sockets through it.
 */
export function createSockets(httpServer, context, pool) {
  const io = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: 10_000,
    // The positions of 1,000 officers take 400 kB uncompressed.
    perMessageDeflate: { threshold: 2048 },
  });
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
    closeWithToken(socket);
    socket.join([userRoom(user.id), sessionRoom(user.session_id)]);
    if (hasRole(user, 'manager')) socket.join(managersRoom(user.operator_id));
  });
  return io;
}
