import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { Platform } from 'react-native';

const project = path.join(__dirname, '..');
let generated;

beforeAll(() => {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  generated = JSON.parse(execFileSync(process.execPath, command, { cwd: project, env }))._internal.modResults;
});

if (Platform.OS === 'ios') {
  test('Info.plist allows location in the background, and says why in every prompt', () => {
    const { infoPlist } = generated.ios;
    expect(infoPlist.UIBackgroundModes).toContain('location');
    for (const prompt of ['WhenInUse', 'Always', 'AlwaysAndWhenInUse']) {
      expect(infoPlist[`NSLocation${prompt}UsageDescription`]).toMatch(/on a shift, and at no other time/);
    }
  });
} else {
  test('the Android manifest has every permission that the location service needs', () => {
    const granted = generated.android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(granted).toEqual(
      expect.arrayContaining([
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'ACCESS_BACKGROUND_LOCATION',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_LOCATION',
        'RECEIVE_BOOT_COMPLETED',
      ]),
    );
  });
}
