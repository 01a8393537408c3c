import { phone } from '../phone';

const permission = (kind) => async () => {
  const { [kind]: status, precise } = phone.location;
  return {
    status,
    granted: status === 'granted',
    canAskAgain: status !== 'denied',
    ios: { accuracy: precise ? 'full' : 'reduced' },
    android: { accuracy: precise ? 'fine' : 'coarse' },
  };
};

function requirePermission() {
  if (phone.location.foreground !== 'granted') throw new Error('Not authorized to use location services');
}

const currentFix = () => phone.location.position && { coords: phone.location.position, timestamp: Date.now() };

export const location = {
  Accuracy: { Lowest: 1, Low: 2, Balanced: 3, High: 4, Highest: 5, BestForNavigation: 6 },
  ActivityType: { Other: 1, AutomotiveNavigation: 2, Fitness: 3, OtherNavigation: 4, Airborne: 5 },
  getForegroundPermissionsAsync: permission('foreground'),
  requestForegroundPermissionsAsync: permission('foreground'),
  getBackgroundPermissionsAsync: permission('background'),
  requestBackgroundPermissionsAsync: permission('background'),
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

  async watchPositionAsync(_options, watcher) {
    requirePermission();
    phone.location.watchers.add(watcher);
    return { remove: () => phone.location.watchers.delete(watcher) };
  },

  async startLocationUpdatesAsync(task, options) {
    requirePermission();
    phone.location.updates.set(task, options);
  },

  async stopLocationUpdatesAsync(task) {
    if (!phone.location.updates.delete(task)) throw new Error(`Task '${task}' not found`);
  },
};

export const taskManager = {
  defineTask: (name, task) => phone.tasks.set(name, task),
  isTaskDefined: (name) => phone.tasks.has(name),
  isTaskRegisteredAsync: location.hasStartedLocationUpdatesAsync,
  isAvailableAsync: async () => true,
};

/** Hands `{coords, timestamp}` fixes to the running tasks and watchers. An undefined task is dropped, as on a phone. */
export async function deliverLocations(locations) {
  for (const taskName of [...phone.location.updates.keys()]) {
    if (!phone.tasks.has(taskName)) phone.location.updates.delete(taskName);
    await phone.tasks.get(taskName)?.({ data: { locations }, error: null, executionInfo: { taskName } });
  }
  locations.forEach((fix) => phone.location.watchers.forEach((watcher) => watcher(fix)));
}
