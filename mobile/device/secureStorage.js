import * as SecureStore from 'expo-secure-store';

// The location task sends pings while the phone is locked, when the default keychain class cannot be read.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secureStorage = {
  get: async (key) => JSON.parse((await SecureStore.getItemAsync(key, OPTIONS)) ?? 'null'),
  set: (key, value) => SecureStore.setItemAsync(key, JSON.stringify(value), OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
