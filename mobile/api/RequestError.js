/** A call that failed. `status` is 0 when no reply came from the server; `message` is fit to show. */
export class RequestError extends Error {
  constructor({ status, code, message, details }) {
    super(message);
    this.name = 'RequestError';
    this.status = status;
    this.code = code;
    this.details = details;
  }

  get offline() {
    return this.status === 0;
  }

  /** The server understood and said no, so sending the same again cannot help. */
  get refused() {
    return this.status >= 400 && this.status < 500 && ![401, 408, 429].includes(this.status);
  }
}

const UNREACHABLE = 'Can’t reach the server. Check your connection and try again.';

export const unreachable = (code = 'offline') => new RequestError({ status: 0, code, message: UNREACHABLE });

export const signedOut = () => new RequestError({ status: 401, code: 'signed_out', message: 'Sign in again.' });
