import { Platform } from 'react-native';

const OFF = 'Tracking is off';
const SETTINGS = 'Settings';

const refused = Platform.select({
  web: { message: 'Allow this site to use your location.', action: 'Retry' },
  default: { message: 'Allow Lotwarden to use your location.', action: SETTINGS },
});
const always = Platform.select({ ios: '“Always”', default: '“Allow all the time”' });
const locationSwitch = Platform.select({ ios: 'Location Services', default: 'Location' });

/** The banner for each tracking state that needs the officer. It stays on every screen, so its words are few. */
export const TRACKING_BANNERS = {
  refused: { title: OFF, ...refused },
  unasked: { title: OFF, message: 'Your manager sees “no location”.', action: 'Allow' },
  switched_off: { title: OFF, message: `Switch on ${locationSwitch} for this phone.`, action: SETTINGS },
  approximate: { title: OFF, message: 'Turn on precise location.', action: SETTINGS },
  insecure: { title: OFF, message: 'Location needs an https address. Ask your admin for one.' },
  start_failed: { title: OFF, message: 'The phone would not start it.', action: 'Try again' },
  disk_full: { title: OFF, message: 'Your route can’t be saved. Free some storage.' },
  elsewhere: {
    tone: 'info',
    title: 'Not tracking here',
    message: 'This shift began on another device.',
    action: 'Track here',
  },
  foreground: {
    tone: 'info',
    message: `Tracking is on, but stops if the app closes. Set location to ${always}.`,
    action: SETTINGS,
  },
};
