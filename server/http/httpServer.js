import http from 'node:http';

/** A class whose instances already have the prototype that Express would give them. */
function classFor(app, name, Base) {
  class Ready extends Base {}
  app[name] = Object.setPrototypeOf(Ready.prototype, app[name]);
  return Ready;
}

/** Express swaps the prototype of each request and reply unless it is right already, which is half of what it costs. */
export function createHttpServer(app) {
  const IncomingMessage = classFor(app, 'request', http.IncomingMessage);
  const ServerResponse = classFor(app, 'response', http.ServerResponse);
  return http.createServer({ IncomingMessage, ServerResponse, keepAliveTimeout: 65_000 }, app);
}
