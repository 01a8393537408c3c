const fresh = () => ({
  storage: new Map(),
  keychain: new Map(),
  files: new Map(),
  folders: new Set(['file:///documents', 'file:///cache']),
  diskFull: false,
  /** True between a restart of the phone and its first unlock. */
  keychainClosed: false,
  locked: false,
  airplaneMode: false,
  /** Stands between the app and the server: `(request, forward) => response`, where `forward()` sends it on. */
  link: null,
  /** Every request that the app attempted, as `{method, path, body}`. */
  requests: [],
  camera: { granted: true, cancels: false, killsApp: false, pending: null, shots: 0 },
  /** What the document or image picker returns next: `{name, mimeType, bytes}`. */
  pickedFile: null,
  location: {
    foreground: 'granted',
    background: 'granted',
    precise: true,
    servicesEnabled: true,
    position: { latitude: 37.7749, longitude: -122.4194, accuracy: 8 },
    /** The options of each running background task, by name. */
    updates: new Map(),
    watchers: new Set(),
  },
  haptics: [],
  printed: [],
  shared: [],
  clipboard: '',
});

/** The device under the app. It lives outside the module registry, so it outlasts a restart of the app. */
export const phone = (globalThis.testPhone ??= {
  ...fresh(),
  launch: 0,
  networkListeners: new Set(),
  tasks: new Map(),
});

export const wipePhone = () => Object.assign(phone, fresh());

export function setAirplaneMode(on) {
  phone.airplaneMode = on;
  phone.networkListeners.forEach((listener) => listener({ isConnected: !on, isInternetReachable: !on }));
}

export const never = () => new Promise(() => {});

const launchOfThisCode = phone.launch;

/** Wraps a native call. Once the app has been killed, whatever it still had under way stops there. */
export const whileAlive =
  (call) =>
  async (...args) => {
    await null;
    if (phone.launch !== launchOfThisCode) return never();
    return call(...args);
  };

export function requireSpace() {
  if (phone.diskFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
}
