// The browser has its own gestures, so the web build leaves the library out.
export { View as default } from 'react-native';
