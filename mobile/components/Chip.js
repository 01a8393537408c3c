import { StyleSheet, View } from 'react-native';
import { radii, space, tones } from '../theme';
import Icon from './Icon';
import Text from './Text';

export default function Chip({ tone = 'neutral', icon, label, style }) {
  const { background, color } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: background }, style]}>
      {icon ? <Icon name={icon} size={14} color={color} /> : null}
      <Text variant="caption" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, fontWeight: '700' },
});
