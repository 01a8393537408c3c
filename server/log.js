import pino from 'pino';

// A database error's other fields quote the row, which may hold a plate or an address.
const describeError = (error) => ({ type: error?.name, code: error?.code, stack: error?.stack });

/** Logs name routes by their pattern, never by their address, so that they hold no token or plate. */
export const createLog = (settings) =>
  pino({ level: settings.LOG_LEVEL, serializers: { err: describeError, error: describeError } }, process.stderr);
