import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../theme';
import FieldFrame from './FieldFrame';
import FieldValue from './FieldValue';
import PickerDialog from './PickerDialog';

/**
 * The platform's own picker, drawn as our pill. On Android and the web it lies under the pill, which lets taps through;
 * on iOS it is a wheel, which needs a dialog. An option's `short` is shown in the pill in place of its label.
 */
export default function SelectField({ value, onChange, options, placeholder = 'Choose', ...frame }) {
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.short ?? chosen?.label ?? placeholder;
  const choices = chosen ? options : [{ value: '', label: placeholder }, ...options];

  const picker = (style) => (
    <Picker
      aria-label={frame.label}
      prompt={frame.label}
      selectedValue={chosen ? value : ''}
      onValueChange={(_, index) => onChange(choices[index].value)}
      itemStyle={styles.wheelItem}
      style={style}
    >
      {choices.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  return (
    <FieldFrame {...frame}>
      {Platform.OS === 'ios' ? (
        <PickerDialog label={frame.label} error={frame.error} text={shown} icon="chevron-down">
          {picker()}
        </PickerDialog>
      ) : (
        <View>
          {picker(styles.overlay)}
          <FieldValue aria-hidden text={shown} icon="chevron-down" error={frame.error} style={styles.pill} />
        </View>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    borderWidth: 0,
    borderRadius: sizes.target / 2,
    fontSize: 16,
  },
  pill: { pointerEvents: 'none' },
  wheelItem: { color: colors.text },
});
