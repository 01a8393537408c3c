import { createSignal } from '../utils/createSignal';
import { learnServerTime } from './clock';
import { RequestError, unreachable } from './RequestError';
import { serverAddress } from './serverAddress';

const DEADLINE_MS = 15_000;

/** Emits how each call ended: 'answered', 'offline' or 'timeout'. */
export const linkOutcomes = createSignal();

function urlOf(path, params = {}) {
  const query = Object.entries(params)
    .filter(([, value]) => value != null && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  // Tokens go to our server only, whatever host an absolute address in a reply names.
  return `${serverAddress()}${path.replace(/^https?:\/\/[^/]+/, '')}${query && `?${query}`}`;
}

function encode(body, contentType) {
  if (body === undefined || body instanceof FormData) return { body, headers: {} };
  if (contentType) return { body, headers: { 'Content-Type': contentType } };
  return { body: JSON.stringify(body), headers: { 'Content-Type': 'application/json' } };
}

/** Throws on anything that is not our API's answer, such as a Wi-Fi sign-in page or a gateway's error. */
async function decode(response, as) {
  if (response.status === 204) return { data: null };
  if (response.ok && as === 'bytes') {
    return {
      data: { bytes: new Uint8Array(await response.arrayBuffer()), type: response.headers.get('content-type') },
    };
  }
  const json = JSON.parse(await response.text());
  if (response.ok) return { data: json };
  const { code, message, ...details } = json.error;
  if (!code) throw new Error('Not an error of this API');
  return { error: new RequestError({ status: response.status, code, message, details }) };
}

/** One HTTP exchange, whose deadline covers the reply's body too. */
export async function exchange(path, options = {}) {
  const { params, token, as, signal, contentType, timeout = DEADLINE_MS } = options;
  const { body, headers } = encode(options.body, contentType);
  const method = options.method ?? (body === undefined ? 'GET' : 'POST');
  if (token) headers.Authorization = `Bearer ${token}`;

  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, timeout);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();

  let reply;
  try {
    const sentAt = Date.now();
    const response = await fetch(urlOf(path, params), { method, headers, body, signal: controller.signal });
    const repliedAt = Date.now();
    reply = await decode(response, as);
    // A file may come from the browser's cache, with the date of its first delivery.
    if (as !== 'bytes') learnServerTime(response.headers.get('date'), sentAt, repliedAt);
  } catch {
    if (signal?.aborted) throw unreachable('cancelled');
    const outcome = controller.signal.aborted ? 'timeout' : 'offline';
    linkOutcomes.emit(outcome);
    throw unreachable(outcome);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
  linkOutcomes.emit('answered');
  if (reply.error) throw reply.error;
  return reply.data;
}
