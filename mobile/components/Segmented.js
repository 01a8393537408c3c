import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../theme';
import Text from './Text';

export default function Segmented({ label, options, value, onChange, style }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.segment, pressed && styles.pressed, chosen && styles.chosen]}
          >
            <Text variant="label" color={chosen ? colors.white : colors.brand} style={styles.label}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.wash8 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radii.pill,
  },
  pressed: { backgroundColor: colors.wash12 },
  chosen: { backgroundColor: colors.brand },
  label: { textAlign: 'center' },
});
