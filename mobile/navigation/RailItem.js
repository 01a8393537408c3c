import { Pressable, StyleSheet } from 'react-native';
import Icon from '../components/Icon';
import Text from '../components/Text';
import { colors, radii, sizes, space } from '../theme';

export default function RailItem({ icon, title, active, onPress }) {
  const color = active ? colors.wordmark : colors.secondary;
  return (
    <Pressable
      role="button"
      aria-current={active ? 'page' : undefined}
      onPress={onPress}
      style={({ pressed, hovered }) => [styles.item, hovered && styles.hovered, (active || pressed) && styles.active]}
    >
      <Icon name={icon} size={20} color={color} />
      <Text variant="label" color={color} numberOfLines={1} style={styles.title}>
        {title}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radii.pill,
  },
  hovered: { backgroundColor: colors.wash8 },
  active: { backgroundColor: colors.selected },
  title: { flex: 1 },
});
