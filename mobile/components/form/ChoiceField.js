import { Pressable, StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import FieldFrame from './FieldFrame';

/** A few options as pills. With `multiple`, the value is a list. */
export default function ChoiceField({ value, onChange, options, multiple, ...frame }) {
  const chosen = multiple ? (value ?? []) : [value];

  function choose(option) {
    if (!multiple) return onChange(option);
    return onChange(chosen.includes(option) ? chosen.filter((other) => other !== option) : [...chosen, option]);
  }

  return (
    <FieldFrame {...frame}>
      <View role={multiple ? 'group' : 'radiogroup'} aria-label={frame.label} style={styles.pills}>
        {options.map((option) => {
          const checked = chosen.includes(option.value);
          return (
            <Pressable
              key={option.value}
              role={multiple ? 'checkbox' : 'radio'}
              aria-checked={checked}
              onPress={() => choose(option.value)}
              style={({ pressed }) => [styles.pill, (checked || pressed) && styles.checked]}
            >
              {checked ? <Icon name="checkmark" size={18} color={colors.wordmark} /> : null}
              <Text variant="label" color={checked ? colors.wordmark : colors.text} style={styles.label}>
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  pill: {
    minHeight: sizes.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: sizes.target / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.white,
  },
  checked: { borderColor: colors.brand, backgroundColor: colors.selected },
  label: { flexShrink: 1 },
});
