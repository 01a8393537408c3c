import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { disk } from '../device/disk';

const KEY = 'server-address';

/** The web build talks to the server that served it. */
export const canChooseServer = Platform.OS !== 'web';

let address = canChooseServer ? (Constants.expoConfig?.extra?.serverUrl ?? '') : window.location.origin;

export const serverAddress = () => address;

export async function loadServerAddress() {
  if (canChooseServer) address = (await disk.get(KEY)) ?? address;
}

export async function setServerAddress(next) {
  await disk.set(KEY, next);
  address = next;
}
