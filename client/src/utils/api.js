const DEADLINE_MS = 20_000;
const UPLOAD_DEADLINE_MS = 5 * 60_000;
const UNREACHABLE = "We can't reach the server. Check your connection and try again.";

class RequestError extends Error {
  /** `status` is 0 when no answer came. */
  constructor(status, message = UNREACHABLE) {
    super(message);
    this.status = status;
  }
}

/** Posts `body` when there is one, else gets. Rejects with an error whose message can be shown as it is. */
export async function request(address, { token, body, as = 'json' } = {}) {
  const isUpload = body instanceof FormData;
  const isJson = body && !isUpload;
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), isUpload || as === 'blob' ? UPLOAD_DEADLINE_MS : DEADLINE_MS);
  try {
    const reply = await fetch(address, {
      method: body ? 'POST' : 'GET',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
      signal: deadline.signal,
    });
    if (!reply.ok) throw new RequestError(reply.status, (await reply.json()).error.message);
    return await reply[as]();
  } catch (error) {
    throw error instanceof RequestError ? error : new RequestError(0);
  } finally {
    clearTimeout(timer);
  }
}

export const apiAddress = (slug, part = '') => `/portal/${encodeURIComponent(slug)}${part}`;
export const pageAddress = (slug, part = '') => `/p/${encodeURIComponent(slug)}${part}`;
