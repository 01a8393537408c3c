import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../theme';
import Text from '../Text';
import MarkedPlate from './MarkedPlate';

export default function Caution({ caution, title, detail, plate }) {
  const isMistyped = caution?.type === 'near_match' && caution.plate !== plate;
  return (
    <View style={styles.caution}>
      <Text variant="strong">{title}</Text>
      {isMistyped ? (
        <View style={styles.plates}>
          <MarkedPlate label="On record" plate={caution.plate} other={plate} />
          <MarkedPlate label="This vehicle" plate={plate} other={caution.plate} />
        </View>
      ) : null}
      {detail ? <Text variant="secondary">{detail}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  caution: {
    gap: 2,
    marginTop: 2,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radii.row,
    backgroundColor: colors.white,
  },
  plates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.gutter, rowGap: space.xs, marginVertical: 2 },
});
