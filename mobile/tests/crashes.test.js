import Constants from 'expo-constants';
import { startCrashReports } from '../device/crashes';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

const { init } = require('@sentry/react-native');

test('Sentry starts only with a DSN, and then gets crashes without plates, positions or people', async () => {
  await startCrashReports();
  expect(init).not.toHaveBeenCalled();

  Constants.expoConfig.extra.sentryDsn = 'https://key@sentry.test/1';
  await startCrashReports();
  const [[{ beforeSend, ...options }]] = init.mock.calls;
  expect(options).toMatchObject({ enableNativeCrashHandling: false, enableWatchdogTerminationTracking: false });
  const frames = [{ filename: 'index.bundle', function: 'save', lineno: 7, vars: { plate: 'ABC123' } }];
  const report = JSON.stringify(
    beforeSend({
      user: { email: 'officer@example.test' },
      request: { url: '/app/plate/CA/ABC123' },
      breadcrumbs: [{ message: 'at 37.7749' }],
      exception: {
        values: [
          { type: 'Error', value: 'VANITY is blocked', stacktrace: { frames } },
          { type: 'TypeError', value: "Cannot read property 'VANITY' of 37.7749" },
        ],
      },
    }),
  );
  expect(report).toContain('"function":"save"');
  expect(report).not.toMatch(/ABC123|VANITY|37\.77|officer@/);
  expect(beforeSend({ message: 'not a crash' })).toBeNull();
});
