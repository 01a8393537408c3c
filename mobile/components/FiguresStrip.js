import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../theme';
import Text from './Text';

export default function FiguresStrip({ figures, style }) {
  return (
    <View style={[styles.strip, style]}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
          <Text variant="figure" style={styles.centred}>
            {value}
          </Text>
          <Text variant="caption" style={styles.centred}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radii.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: colors.strip,
  },
  figure: { flexGrow: 1, flexBasis: 64, gap: 2, paddingHorizontal: space.xs },
  centred: { textAlign: 'center' },
});
