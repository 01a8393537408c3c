import { Text as NativeText } from 'react-native';
import { type } from '../theme';

export default function Text({ variant = 'body', color, style, ...props }) {
  return <NativeText style={[type[variant], color && { color }, style]} {...props} />;
}
