import { STATE_CODES, STATE_NAMES } from '@lotwarden/rules/states.js';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { selectRecentStates } from '../../store/lookups/selectors';
import { colors, radii, sizes, space } from '../../theme';
import FieldFrame from '../form/FieldFrame';
import SelectField from '../form/SelectField';
import Text from '../Text';

const optionOf = (code) => ({ value: code, label: `${STATE_NAMES[code]} (${code})`, short: code });

/** Recent states are one tap, and leave the keyboard up. The picker beside them has them all, recent ones first. */
function StatePicker({ value, onChange, error }) {
  const recent = useSelector(selectRecentStates, shallowEqual);
  const options = [...new Set([...recent, ...STATE_CODES])].map(optionOf);
  const pills = value && !recent.includes(value) ? [...recent.slice(0, 2), value] : recent;
  return (
    <FieldFrame error={error}>
      <View style={styles.row}>
        {pills.length > 0 ? (
          <View role="radiogroup" aria-label="Recent states" style={styles.row}>
            {pills.map((code) => (
              <Pressable
                key={code}
                role="radio"
                aria-label={`${STATE_NAMES[code]} (${code})`}
                aria-checked={code === value}
                onPress={() => onChange(code)}
                style={({ pressed }) => [styles.pill, pressed && styles.pressed, code === value && styles.chosen]}
              >
                <Text variant="strong" color={code === value ? colors.white : colors.text}>
                  {code}
                </Text>
              </Pressable>
            ))}
          </View>
        ) : null}
        <SelectField
          label="State"
          hideLabel
          placeholder={pills.length > 0 ? 'Other state' : 'Choose the state'}
          options={options}
          value=""
          onChange={(code) => code && onChange(code)}
          style={styles.picker}
        />
      </View>
    </FieldFrame>
  );
}

// Its seventy options would otherwise be drawn again several times in each lookup.
export default memo(StatePicker);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs + 2 },
  pill: {
    minWidth: sizes.target + 2,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.white,
  },
  pressed: { backgroundColor: colors.selected },
  chosen: { borderColor: colors.brand, backgroundColor: colors.brand },
  picker: { flexGrow: 1, flexBasis: 140 },
});
