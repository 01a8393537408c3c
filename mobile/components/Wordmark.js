import { colors, fonts } from '../theme';
import Text from './Text';

export default function Wordmark({ size = 24, color = colors.wordmark, style, ...props }) {
  const look = { fontFamily: fonts.wordmark, fontWeight: 'normal', fontSize: size, letterSpacing: size / 20 };
  return (
    <Text color={color} allowFontScaling={false} style={[look, { textTransform: 'uppercase' }, style]} {...props}>
      Lotwarden
    </Text>
  );
}
