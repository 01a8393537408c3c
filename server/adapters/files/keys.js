const KEY = /^\w[\w.-]*(\/\w[\w.-]*)*$/;

/** No part of a key begins with a dot, so that no key climbs out of the store or names an unfinished write. */
export const isKey = (key) => typeof key === 'string' && KEY.test(key);

export function checked(key) {
  if (!isKey(key)) throw new Error(`${JSON.stringify(key)} is not a valid file key.`);
  return key;
}
