import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import Text from '../Text';

const LONGEST = 90;

export default function ScaleBar({ metresPerPoint }) {
  const most = metresPerPoint * LONGEST;
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = [5, 2, 1].map((step) => step * power).find((length) => length <= most);
  if (!metres) return null;
  return (
    <View style={styles.scale}>
      <Text variant="caption" allowFontScaling={false}>
        {metres < 1000 ? `${metres} m` : `${metres / 1000} km`}
      </Text>
      <View style={[styles.bar, { width: metres / metresPerPoint }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { padding: space.xs, paddingTop: 2, borderRadius: space.xs, backgroundColor: colors.frost },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.secondary },
});
