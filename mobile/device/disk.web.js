import { createStore, delMany, get, promisifyRequest, set } from 'idb-keyval';
import { createSignal } from '../utils/createSignal';

const values = createStore('lotwarden', 'values');
const otherTabs = new BroadcastChannel('lotwarden-disk');
const writtenElsewhere = createSignal();
otherTabs.onmessage = ({ data }) => writtenElsewhere.emit(data);

export const disk = {
  get: (key) => get(key, values),

  async set(key, value) {
    await set(key, value, values);
    otherTabs.postMessage(key);
  },

  async remove(keys) {
    if (keys.length === 0) return;
    await delMany(keys, values);
    otherTabs.postMessage(keys[0]);
  },

  valuesUnder: (prefix) =>
    values('readonly', (store) => promisifyRequest(store.getAll(IDBKeyRange.bound(prefix, `${prefix}\uffff`)))),

  watch: writtenElsewhere.listen,
};
