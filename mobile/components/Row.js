import { Pressable, StyleSheet, View } from 'react-native';
import { colors, space } from '../theme';

/** A white row with a hairline, which is a button when it has `onPress`. */
export default function Row({ onPress, selected, style, ...props }) {
  const look = [styles.row, selected && styles.selected, style];
  if (!onPress) return <View style={look} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed, hovered }) => [look, hovered && styles.hovered, pressed && styles.selected]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    backgroundColor: colors.white,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
  hovered: { backgroundColor: colors.strip },
  selected: { backgroundColor: colors.selected },
});
