/** An answer that the caller can act on. `details` are sent beside the code and the message. */
export class ApiError extends Error {
  constructor(status, code, message, details) {
    super(message);
    Object.assign(this, { status, code, details });
  }
}

export const invalid = (message, details) => new ApiError(400, 'invalid', message, details);
export const unauthorized = (message = 'Sign in to continue.') => new ApiError(401, 'unauthorized', message);
export const forbidden = (message = 'Your role does not allow this.') => new ApiError(403, 'forbidden', message);
export const notFound = (what = 'record') => new ApiError(404, 'not_found', `There is no such ${what}.`);
export const refused = (code, message, details) => new ApiError(409, code, message, details);
export const tooLarge = (message) => new ApiError(413, 'too_large', message);
export const unavailable = () =>
  new ApiError(503, 'unavailable', 'The server cannot reach its storage. Try again shortly.');
export const unexpected = () => new ApiError(500, 'unexpected', 'Something went wrong on the server. Try again.');

export function tooMany(waitMs) {
  const retry_after_s = Math.max(1, Math.ceil(waitMs / 1000));
  return new ApiError(429, 'too_many', `Too many tries. Try again in ${Math.ceil(retry_after_s / 60)} min.`, {
    retry_after_s,
  });
}
