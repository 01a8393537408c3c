import { createStore, delMany, get, keys, set } from 'idb-keyval';

const store = createStore('lotwarden-plates', 'files');

export function openCacheFiles(operatorId) {
  return {
    read: (name) => get(`${operatorId}/${name}`, store),
    write: (name, text) => set(`${operatorId}/${name}`, text, store),
  };
}

export async function removeOtherCacheFiles(operatorId) {
  const others = (await keys(store)).filter((key) => !key.startsWith(`${operatorId}/`));
  await delMany(others, store);
}
