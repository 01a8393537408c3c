import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../theme';
import Text from '../Text';

/** The plate as it reads on the car, so that a slip of the thumb stands out. */
export default function PlateTag({ plate, state }) {
  return (
    <View accessible role="group" aria-label={`Plate ${[...plate].join(' ')}, ${state}`} style={styles.tag}>
      <Text variant="plate" maxFontSizeMultiplier={1.3} style={[styles.plate, plate.length > 8 && styles.long]}>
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
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 2,
    borderRadius: radii.row,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.white,
  },
  plate: { flexShrink: 1 },
  long: { fontSize: 20, letterSpacing: 0.5 },
});
