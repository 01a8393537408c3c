import './utils/zodWithoutEval';
import './trackingTask';
import { registerRootComponent } from 'expo';
import App from './App';
import { startCrashReports } from './device/crashes';
import { keepAppOffline } from './device/offlineCopy';

startCrashReports();
keepAppOffline();
registerRootComponent(App);
