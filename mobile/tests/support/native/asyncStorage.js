import { phone, requireSpace, whileAlive } from '../phone';

// Android's limits, which are the tighter ones.
const LARGEST_READABLE_ROW = 2_000_000;
const CAPACITY = 6_000_000;

function read(key) {
  const value = phone.storage.get(key) ?? null;
  if (value?.length > LARGEST_READABLE_ROW) throw new Error('Row too big to fit into CursorWindow');
  return value;
}

export default {
  getItem: whileAlive(read),
  multiGet: whileAlive((keys) => keys.map((key) => [key, read(key)])),
  getAllKeys: whileAlive(() => [...phone.storage.keys()]),
  multiRemove: whileAlive((keys) => keys.forEach((key) => phone.storage.delete(key))),
  setItem: whileAlive((key, value) => {
    requireSpace();
    const others = [...phone.storage].reduce((sum, [name, row]) => sum + (name === key ? 0 : row.length), 0);
    if (others + value.length > CAPACITY) throw new Error('database or disk is full');
    phone.storage.set(key, value);
  }),
};
