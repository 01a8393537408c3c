import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../../theme';
import Text from '../Text';
import { FIGURES, NO_DATA, writeFigure } from './catalogue';

/** A figure over its name, as a button. A `swatch` colour makes it the key to a part of a bar. */
export default function FigureTile({ figures, name, swatch, size, onPress, style }) {
  const value = writeFigure(figures, name);
  const { label } = FIGURES[name];
  return (
    <Pressable
      role="button"
      aria-label={`${value} ${label}`}
      accessibilityHint="Explains this figure"
      onPress={() => onPress(name)}
      style={({ pressed, hovered }) => [styles.tile, (pressed || hovered) && styles.pressed, style]}
    >
      <Text variant="figure" style={[styles.centred, { fontSize: size }, value === NO_DATA && styles.unknown]}>
        {value}
      </Text>
      <View style={styles.name}>
        {swatch ? <View style={[styles.swatch, swatch]} /> : null}
        <Text variant="caption" style={styles.centred}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '33.33%',
    minHeight: sizes.target,
    gap: 2,
    paddingVertical: space.sm,
    paddingHorizontal: 2,
    borderRadius: radii.row,
  },
  pressed: { backgroundColor: colors.wash8 },
  centred: { flexShrink: 1, textAlign: 'center' },
  unknown: { color: colors.secondary, fontWeight: '500' },
  name: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 5 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
