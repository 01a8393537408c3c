import { createStore, del, get, set } from 'idb-keyval';

// A browser has no keychain. A database of its own keeps the tokens out of localStorage and out of cookies.
const secrets = createStore('lotwarden-secrets', 'secrets');

export const secureStorage = {
  get: async (key) => (await get(key, secrets)) ?? null,
  set: (key, value) => set(key, value, secrets),
  remove: (key) => del(key, secrets),
};
