import { never, phone } from '../phone';

export const network = {
  getNetworkStateAsync: async () => ({ isConnected: !phone.airplaneMode, isInternetReachable: !phone.airplaneMode }),

  addNetworkStateListener(listener) {
    phone.networkListeners.add(listener);
    return { remove: () => phone.networkListeners.delete(listener) };
  },
};

/** As a phone's FormData, this keeps each part as it was given, for Expo's encoder to accept or refuse. */
class PhoneFormData {
  parts = [];

  append(name, value) {
    this.parts.push([name, value]);
  }

  entries() {
    return this.parts;
  }
}

async function encoded(init) {
  if (!(init.body instanceof PhoneFormData)) return init;
  const { convertFormDataAsync } = require('expo/src/winter/fetch/convertFormData');
  const { body, boundary } = await convertFormDataAsync(init.body);
  const headers = { ...init.headers, 'Content-Type': `multipart/form-data; boundary=${boundary}` };
  return { ...init, body: Buffer.from(body), headers };
}

const aborted = (signal) =>
  new Promise((_, reject) => signal?.addEventListener('abort', () => reject(new Error('Aborted'))));

/** Puts the phone's radio between the app and Node's fetch. Tests reach the server with `directFetch`. */
export function installNetwork() {
  globalThis.directFetch = globalThis.fetch;
  globalThis.FormData = PhoneFormData;
  globalThis.fetch = async (url, init = {}) => {
    const { launch, link } = phone;
    const request = { method: init.method ?? 'GET', path: new URL(url).pathname, body: init.body };
    phone.requests.push(request);
    if (phone.airplaneMode) throw new TypeError('Network request failed');
    const forward = async () => globalThis.directFetch(url, await encoded(init));
    const reply = Promise.race([link ? link(request, forward) : forward(), aborted(init.signal)]);
    await reply.catch(() => {});
    return launch === phone.launch ? reply : never();
  };
}
