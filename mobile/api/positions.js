import { io } from 'socket.io-client';
import { accessToken } from './client';
import { serverAddress } from './serverAddress';

const FIRST_RETRY_MS = 500;
const SLOWEST_RETRY_MS = 15_000;

/** Listens for officers' positions until the returned function is called. `onLink` is told when the link comes and goes. */
export function listenForPositions({ onPositions, onLink }) {
  let refusals = 0;
  let retry;
  const socket = io(serverAddress(), {
    forceNew: true,
    // Long polling would tie a client to one server. It is only the fallback for proxies that drop WebSockets.
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    auth: (send) =>
      accessToken({ renew: refusals > 0 }).then(
        (token) => send({ token }),
        () => send({}),
      ),
  });

  // Socket.IO retries a lost link by itself, but not one that the server ended, as it does when a token expires.
  function handleLoss() {
    onLink(false);
    if (socket.active) return;
    retry = setTimeout(() => socket.connect(), Math.min(SLOWEST_RETRY_MS, FIRST_RETRY_MS * 2 ** refusals));
    refusals += 1;
  }

  socket.on('positions', onPositions);
  socket.on('disconnect', handleLoss);
  socket.on('connect_error', handleLoss);
  socket.on('connect', () => {
    refusals = 0;
    onLink(true);
  });

  return () => {
    clearTimeout(retry);
    socket.off().disconnect();
  };
}
