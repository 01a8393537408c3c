import { StyleSheet, View } from 'react-native';
import { colors, tones } from '../theme';
import Icon from './Icon';
import Text from './Text';

export default function Disc({ icon, text, tone, size = 40, style }) {
  const { background, color } = tones[tone] ?? { background: colors.wash12, color: colors.brand };
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: background }, style]}>
      {icon ? (
        <Icon name={icon} size={size / 2} color={color} />
      ) : (
        <Text variant="label" color={color} allowFontScaling={false} style={{ fontSize: size * 0.36 }}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: '50%', alignItems: 'center', justifyContent: 'center' },
});
