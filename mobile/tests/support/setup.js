import 'react-native-gesture-handler/jestSetup';
import { installNetwork } from './native/network';

jest.mock('@react-native-async-storage/async-storage', () => require('./native/asyncStorage'));
// Android's picker asks for its native module as soon as it is loaded. No test picks a date.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-clipboard', () => require('./native/outputs').clipboard);
jest.mock('expo-crypto', () => ({
  randomUUID: () => require('node:crypto').randomUUID(),
  getRandomBytes: (count) => new Uint8Array(require('node:crypto').randomBytes(count)),
}));
jest.mock('expo-document-picker', () => require('./native/pickers').documentPicker);
jest.mock('expo-file-system', () => require('./native/fileSystem'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-haptics', () => require('./native/outputs').haptics);
jest.mock('expo-image-manipulator', () => require('./native/pickers').imageManipulator);
jest.mock('expo-image-picker', () => require('./native/pickers').imagePicker);
jest.mock('expo-location', () => require('./native/location').location);
jest.mock('expo-network', () => require('./native/network').network);
jest.mock('expo-print', () => require('./native/outputs').print);
jest.mock('expo-secure-store', () => require('./native/secureStore'));
jest.mock('expo-sharing', () => require('./native/outputs').sharing);
jest.mock('expo-task-manager', () => require('./native/location').taskManager);
jest.mock('react-native-maps', () => require('./mapsMock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

installNetwork();
expect.extend(require('@testing-library/react-native/matchers'));
