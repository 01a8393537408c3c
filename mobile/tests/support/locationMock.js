import { Platform } from 'react-native';

/*
 * Stands in for expo-location and expo-task-manager, with the answers and refusals of their native sources.
 * Like the system's own, its permissions and registered tasks outlive a restart of the app.
 */
const untouched = () => ({
  /** 'always', 'foreground', 'refused' or 'undetermined' */
  permission: 'undetermined',
  /** What the officer answers when asked. */
  answer: 'always',
  precise: true,
  switchedOn: true,
  inFront: true,
  position: null,
  questions: [],
  registered: new Map(),
});

/** The phone's location system, for a test to set and read. */
export const gps = (globalThis.mockGps ??= untouched());
export const resetGps = () => Object.assign(gps, untouched());

const defined = new Map();
const isGranted = () => ['always', 'foreground'].includes(gps.permission);

function foregroundPermission() {
  const details = Platform.select({
    ios: { ios: { accuracy: gps.precise ? 'full' : 'reduced' } },
    android: { android: { accuracy: gps.precise ? 'fine' : 'coarse' } },
  });
  return { granted: isGranted(), canAskAgain: gps.permission !== 'refused', ...details };
}

async function readPosition() {
  if (!isGranted()) throw new Error('Location permission is required to do this operation');
  return gps.position;
}

export const location = {
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: async () => gps.switchedOn,
  getForegroundPermissionsAsync: async () => foregroundPermission(),
  getBackgroundPermissionsAsync: async () => ({ granted: gps.permission === 'always' }),
  async requestForegroundPermissionsAsync() {
    if (gps.permission === 'undetermined') {
      gps.questions.push('foreground');
      gps.permission = gps.answer === 'refused' ? 'refused' : 'foreground';
    }
    return foregroundPermission();
  },
  async requestBackgroundPermissionsAsync() {
    gps.questions.push('background');
    if (isGranted() && gps.answer === 'always') gps.permission = 'always';
    return { granted: gps.permission === 'always' };
  },
  getLastKnownPositionAsync: readPosition,
  async getCurrentPositionAsync() {
    const position = await readPosition();
    if (!position) throw new Error('Current location is unavailable');
    return position;
  },
  async startLocationUpdatesAsync(name, options) {
    if (!isGranted()) throw new Error('Not authorized to use location services');
    if (Platform.OS === 'android' && !gps.inFront) throw new Error('Couldn’t start the foreground service');
    gps.registered.set(name, options);
  },
  hasStartedLocationUpdatesAsync: async (name) => gps.registered.has(name),
  async stopLocationUpdatesAsync(name) {
    if (!gps.registered.delete(name)) throw new Error(`Task '${name}' not found`);
  },
};

export const taskManager = { defineTask: (name, run) => defined.set(name, run) };

/** Wakes the registered tasks as the system does, which drops one that the bundle has not defined. */
export async function wakeTasks(event) {
  for (const name of [...gps.registered.keys()]) {
    if (defined.has(name)) await defined.get(name)({ data: null, error: null, ...event });
    else gps.registered.delete(name);
  }
}
