import { StyleSheet, View } from 'react-native';
import { colors, sizes, space, type } from '../../theme';
import Text from '../Text';

/** The label above a control, and its hint or error below. */
export default function FieldFrame({ label, hideLabel, hint, error, style, children }) {
  return (
    <View style={[styles.frame, style]}>
      {label && !hideLabel ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Text variant="secondary" role="alert" aria-live="polite" color={colors.danger}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

/** The pill that every kind of field shares. */
export const controlStyle = (error) => ({
  ...type.body,
  minHeight: sizes.target,
  paddingHorizontal: 18,
  borderRadius: sizes.target / 2,
  borderWidth: error ? 2 : 1,
  borderColor: error ? colors.danger : colors.outline,
  backgroundColor: colors.field,
});

const styles = StyleSheet.create({
  frame: { gap: space.xs + 2 },
});
