import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { scrubCrash } from '../utils/scrubCrash';
import { loadSentry } from './loadSentry';

let sentry = null;

/** Crashes only, and only with a DSN: no sessions, traces, breadcrumbs, screenshots or failed requests. */
export async function startCrashReports() {
  const dsn = Constants.expoConfig?.extra?.sentryDsn;
  if (!dsn) return;
  sentry = await loadSentry();
  sentry.init({
    dsn,
    // The native SDKs report their own crashes, messages and all, without asking `beforeSend`.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableWatchdogTerminationTracking: false,
    sendDefaultPii: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
    enableCaptureFailedRequests: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    beforeSend: scrubCrash,
  });
}

export const reportCrash = (error) => sentry?.captureException(error);

export const restartApp = () => reloadAppAsync();
