// What is kept here outlives a reload and the trip to the checkout, and is gone when the tab closes.
// A browser that blocks storage throws, so memory stands in for it.
const memory = new Map();
const nameOf = (key) => `lotwarden.v1.${key}`;

export function recall(key) {
  try {
    return memory.get(key) ?? JSON.parse(sessionStorage.getItem(nameOf(key)));
  } catch {
    return null;
  }
}

export function remember(key, value) {
  try {
    sessionStorage.setItem(nameOf(key), JSON.stringify(value));
    memory.delete(key);
  } catch {
    memory.set(key, value);
  }
}

export const accessKey = (slug) => `access.${slug}`;
