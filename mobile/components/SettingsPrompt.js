import { Linking, Platform } from 'react-native';
import Banner from './Banner';

/** Explains a refused permission and, on a phone, opens the place where it can be granted. */
export default function SettingsPrompt({ title, message, ...props }) {
  const action = Platform.OS === 'web' ? null : { title: 'Open Settings', onPress: () => Linking.openSettings() };
  return <Banner tone="alert" title={title} message={message} action={action} {...props} />;
}
