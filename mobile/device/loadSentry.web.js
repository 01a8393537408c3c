// A chunk of its own, which a build without a DSN never fetches.
export const loadSentry = () => import('@sentry/react-native');
