import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { colors } from '../theme';
import { settleWithin } from '../utils/settleWithin';
import { POSITION_DEADLINE_MS, POSITION_MAX_AGE_MS, usablePosition } from './positions';

// The system keeps a task registered under its name across updates of the app, so the name must not change.
const TASK = 'lotwarden-shift-location';

// "30 s or 25 m" is no native option: Android would wait for both, and iOS ignores the time. So the phone reports
// every fix, and the ping rule is applied to them in JavaScript.
const UPDATES = {
  accuracy: Location.Accuracy.High,
  timeInterval: 2000,
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'On shift: tracking is on',
    notificationBody: 'Your route is recorded until you end the shift.',
    notificationColor: colors.brand,
    killServiceOnDestroy: false,
  },
};

/** One of 'always', 'foreground', 'approximate', 'unasked', 'refused' and 'switched_off'. It never prompts. */
export async function locationAccess() {
  // With location switched off, iOS calls every app's permission denied, so this comes first.
  if (!(await Location.hasServicesEnabledAsync())) return 'switched_off';
  const { granted, canAskAgain, ios, android } = await Location.getForegroundPermissionsAsync();
  if (!granted) return canAskAgain ? 'unasked' : 'refused';
  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') return 'approximate';
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'foreground';
}

/** Shows the system's questions, as far as it will still ask them. Both systems want the foreground one first. */
export async function askForLocation() {
  await Location.requestForegroundPermissionsAsync();
  if ((await locationAccess()) === 'foreground') await Location.requestBackgroundPermissionsAsync();
}

/** Opens the place where the officer can put right what `locationAccess` reported. */
export async function openLocationSettings(access) {
  if (access !== 'switched_off' || Platform.OS !== 'android') return Linking.openSettings();
  return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
}

/** Must be called as the bundle loads: the system unregisters a task that it wakes and finds undefined. */
export function onLocations(handle) {
  TaskManager.defineTask(TASK, ({ data }) => handle(data?.locations ?? []));
}

/** Safe to repeat. Android allows it only while the app is in front. */
export const startUpdates = () => Location.startLocationUpdatesAsync(TASK, UPDATES);

export async function stopUpdates() {
  if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
}

async function locate() {
  const recent = usablePosition(await Location.getLastKnownPositionAsync({ maxAge: POSITION_MAX_AGE_MS }));
  const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
  return recent ?? usablePosition(await Location.getCurrentPositionAsync(options));
}

/** `{lat, lng, accuracy_m}`, or null if there is no good fix in time. `ask` first prompts for the permission. */
export async function currentPosition({ ask = false } = {}) {
  if (ask) await Location.requestForegroundPermissionsAsync().catch(() => {});
  return settleWithin(POSITION_DEADLINE_MS, locate());
}
