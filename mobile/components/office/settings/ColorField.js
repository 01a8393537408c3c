import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../../theme';
import TextField from '../../form/TextField';

export default function ColorField(props) {
  const backgroundColor = /^#[0-9a-f]{6}$/i.test(props.value) ? props.value : colors.white;
  return (
    <View style={styles.row}>
      <TextField autoCapitalize="characters" autoCorrect={false} style={styles.field} {...props} />
      <View style={[styles.swatch, { backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  field: { flex: 1 },
  swatch: {
    width: sizes.target,
    height: sizes.target,
    marginTop: 23,
    borderRadius: sizes.target / 2,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});
