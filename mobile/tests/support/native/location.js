import { Platform } from 'react-native';
import { phone } from '../phone';

// Stands in for expo-location and expo-task-manager, with the answers and refusals of their native sources.

const permission = (kind) => async () => {
  const { [kind]: status, precise } = phone.location;
  const details = Platform.select({
    ios: { ios: { accuracy: precise ? 'full' : 'reduced' } },
    android: { android: { accuracy: precise ? 'fine' : 'coarse' } },
  });
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied', ...details };
};

/** An 'undetermined' permission takes its answer from `phone.location.answers`. Each question is noted in `asked`. */
const question = (kind) => () => {
  const { answers = {}, asked = [] } = phone.location;
  if (phone.location[kind] === 'undetermined') {
    Object.assign(phone.location, { [kind]: answers[kind] ?? 'granted', asked: [...asked, kind] });
  }
  return permission(kind)();
};

function requirePermission() {
  if (phone.location.foreground !== 'granted') throw new Error('Not authorized to use location services');
}

const currentFix = () => phone.location.position && { coords: phone.location.position, timestamp: Date.now() };

export const location = {
  Accuracy: { Lowest: 1, Low: 2, Balanced: 3, High: 4, Highest: 5, BestForNavigation: 6 },
  getForegroundPermissionsAsync: permission('foreground'),
  requestForegroundPermissionsAsync: question('foreground'),
  getBackgroundPermissionsAsync: permission('background'),
  requestBackgroundPermissionsAsync: question('background'),
  hasServicesEnabledAsync: async () => phone.location.servicesEnabled,
  hasStartedLocationUpdatesAsync: async (task) => phone.location.updates.has(task),

  async getLastKnownPositionAsync() {
    requirePermission();
    return currentFix();
  },

  async getCurrentPositionAsync() {
    requirePermission();
    if (!currentFix()) throw new Error('Current location is unavailable');
    return currentFix();
  },

  async startLocationUpdatesAsync(task, options) {
    requirePermission();
    if (phone.location.refusesToStart) throw new Error('Couldn’t start the foreground service');
    phone.location.updates.set(task, options);
  },

  async stopLocationUpdatesAsync(task) {
    if (!phone.location.updates.delete(task)) throw new Error(`Task '${task}' not found`);
  },
};

export const taskManager = { defineTask: (name, task) => phone.tasks.set(name, task) };

/** An undefined task is dropped, as on a phone. */
async function wakeTasks(event) {
  for (const taskName of [...phone.location.updates.keys()]) {
    if (!phone.tasks.has(taskName)) phone.location.updates.delete(taskName);
    await phone.tasks.get(taskName)?.({ ...event, executionInfo: { taskName } });
  }
}

/** Hands `{coords, timestamp}` fixes to the running tasks. */
export const deliverLocations = (locations) => wakeTasks({ data: { locations }, error: null });

/** What iOS sends a running task when its permission is taken away. */
export const deliverLocationError = () => wakeTasks({ data: null, error: { code: 1, message: 'kCLErrorDomain' } });
