import { isOutage } from '../db/index.js';
import { ApiError, invalid, tooLarge, unavailable, unexpected } from './errors.js';

export function sendJsonText(res, status, text) {
  res.writeHead(status, {
    'content-type': 'application/json; charset=utf-8',
    'content-length': Buffer.byteLength(text),
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
  res.end(text);
}

export const sendJson = (res, status, value) => sendJsonText(res, status, JSON.stringify(value));

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.status === 413)
    return tooLarge(`The request is over the limit of ${Math.round(error.limit / 2 ** 20)} MB.`);
  if (error.type === 'entity.parse.failed') return invalid('The body is not valid JSON.');
  if (error.status >= 400 && error.status < 500) return invalid('The request could not be read.');
  return isOutage(error) ? unavailable() : unexpected();
}

export const answerErrors = (log) => (error, req, res, _next) => {
  const { status, code, message, details } = toApiError(error);
  if (status >= 500) log.error({ err: error, method: req.method, route: req.route?.path }, 'request failed');
  // A download that is cut short must not look complete.
  if (res.headersSent) return res.destroy();
  if (details?.retry_after_s) res.setHeader('retry-after', details.retry_after_s);
  sendJson(res, status, { error: { ...details, code, message } });
};
