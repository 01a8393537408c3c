const { LOTWARDEN_APP_ID, EXPO_PUBLIC_SERVER_URL, EXPO_PUBLIC_SENTRY_DSN, GOOGLE_MAPS_ANDROID_KEY, WEB_BASE_URL } =
  process.env;

const APP_ID = LOTWARDEN_APP_ID || 'org.lotwarden.app';
const LOCATION_USE = 'Lotwarden records your route while you are on a shift, and at no other time.';

module.exports = {
  name: 'Lotwarden',
  slug: 'lotwarden',
  version: require('./package.json').version,
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#2F276A' },
    // A backup would copy plates and unsent tickets to another phone.
    allowBackup: false,
    // Scheduling the location task crashes without it.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
  },
  web: { output: 'single', favicon: './assets/logo.png', themeColor: '#512DA8' },
  experiments: { baseUrl: WEB_BASE_URL },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Lotwarden photographs a vehicle as evidence for its ticket.',
        photosPermission: 'Lotwarden uses a picture that you choose as your organization’s logo.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USE,
        locationAlwaysPermission: LOCATION_USE,
        locationAlwaysAndWhenInUsePermission: LOCATION_USE,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY }],
  ],
  extra: {
    serverUrl: EXPO_PUBLIC_SERVER_URL,
    sentryDsn: EXPO_PUBLIC_SENTRY_DSN,
    hasAndroidMapsKey: Boolean(GOOGLE_MAPS_ANDROID_KEY),
  },
};
