import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { colors, radii, space } from '../../theme';
import Text from '../Text';

/** The plate as it reads on the car, so that a slip of the thumb stands out. */
export default function PlateTag({ plate, state }) {
  const isLong = [...plate].length > (useIsNarrow() ? 6 : 8);
  return (
    <View accessible role="group" aria-label={`Plate ${[...plate].join(' ')}, ${state}`} style={styles.tag}>
      <Text variant="plate" maxFontSizeMultiplier={1.3} style={[styles.plate, isLong && styles.long]}>
        {plate}
      </Text>
      <Text variant="strong" color={colors.secondary}>
        {state}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 2,
    borderRadius: radii.row,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.white,
  },
  plate: { flexShrink: 1, minWidth: 0 },
  long: { fontSize: 20, letterSpacing: 0.5 },
});
