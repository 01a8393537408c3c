import { StyleSheet, Switch, View } from 'react-native';
import { colors, sizes, space } from '../../theme';
import Text from '../Text';
import FieldFrame from './FieldFrame';

export default function SwitchField({ label, value, onChange, disabled, ...frame }) {
  return (
    <FieldFrame {...frame}>
      <View style={styles.row}>
        <Text aria-hidden onPress={() => disabled || onChange(!value)} style={styles.label}>
          {label}
        </Text>
        <Switch
          aria-label={label}
          value={Boolean(value)}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.outline, true: colors.brand }}
          thumbColor={colors.white}
          activeThumbColor={colors.white}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1, paddingVertical: 14 },
});
