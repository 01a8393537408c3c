import { Platform } from 'react-native';

const SETTINGS = 'Open Settings';
const NO_LOCATION = 'Your manager sees “no location”.';

const refused = Platform.select({
  web: { message: `${NO_LOCATION} Allow location for this site in the browser’s settings.`, action: 'Check again' },
  default: { message: `${NO_LOCATION} Allow Lotwarden to use your location.`, action: SETTINGS },
});
const always = Platform.select({ ios: '“Always”', default: '“Allow all the time”' });

/** The banner for each tracking state that the officer can do something about. */
export const TRACKING_BANNERS = {
  refused: { title: 'Tracking is off', ...refused },
  unasked: { title: 'Tracking is off', message: `${NO_LOCATION} Location is not allowed yet.`, action: 'Allow' },
  switched_off: {
    title: 'Tracking is off',
    message: `${NO_LOCATION} Switch on ${Platform.select({ ios: 'Location Services', default: 'Location' })} for this phone.`,
    action: SETTINGS,
  },
  approximate: {
    title: 'Tracking is off',
    message: 'An approximate location is too rough to record. Turn on precise location.',
    action: SETTINGS,
  },
  insecure: {
    title: 'Tracking is off',
    message: `${NO_LOCATION} Browsers give a location only to an https address. Ask your admin for one.`,
  },
  start_failed: { title: 'Tracking is off', message: 'The phone would not start it.', action: 'Try again' },
  disk_full: { title: 'Tracking is off', message: 'Your route can’t be saved. Free some storage on the phone.' },
  elsewhere: {
    tone: 'info',
    title: 'Not tracking on this device',
    message: 'This shift was started on another.',
    action: 'Track here',
  },
  foreground: {
    tone: 'info',
    title: 'Tracking is on while the app runs',
    message: `It stops if the phone closes the app. Set location to ${always}.`,
    action: SETTINGS,
  },
};
