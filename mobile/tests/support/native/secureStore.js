import { phone, whileAlive } from '../phone';

export const AFTER_FIRST_UNLOCK = 0;

export const getItemAsync = whileAlive((key) => {
  const item = phone.keychain.get(key);
  if (phone.keychainClosed || (phone.locked && item && item.keychainAccessible !== AFTER_FIRST_UNLOCK)) {
    throw new Error('User interaction is not allowed.');
  }
  return item?.value ?? null;
});

export const setItemAsync = whileAlive((key, value, options) => {
  if (!/^[\w.-]+$/.test(key) || typeof value !== 'string') throw new Error('Invalid key or value for SecureStore');
  phone.keychain.set(key, { value, ...options });
});

export const deleteItemAsync = whileAlive((key) => void phone.keychain.delete(key));
