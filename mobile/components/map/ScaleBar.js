import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import Text from '../Text';

const LONGEST = 90;

export default function ScaleBar({ metresPerPoint }) {
  const most = metresPerPoint * LONGEST;
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = [5, 2, 1].map((step) => step * power).find((length) => length <= most);
  if (!metres) return null;
  return (
    <View style={[styles.bar, { width: metres / metresPerPoint }]}>
      <Text variant="caption" numberOfLines={1} allowFontScaling={false} style={styles.length}>
        {metres < 1000 ? `${metres} m` : `${metres / 1000} km`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.secondary },
  length: { position: 'absolute', bottom: 4, left: 3, width: LONGEST },
});
