import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { Platform, Pressable } from 'react-native';
import { colors } from '../../theme';
import Button from '../Button';
import FieldFrame from './FieldFrame';
import FieldValue from './FieldValue';
import PickerDialog from './PickerDialog';

const PATTERNS = {
  date: { value: 'yyyy-MM-dd', shown: 'MMM d, yyyy' },
  datetime: { value: "yyyy-MM-dd'T'HH:mm", shown: 'MMM d, yyyy, h:mm a' },
};

/** The value is wall-clock text without a zone, `2027-01-31T18:30` or `2027-01-31`, or '' for none. */
export default function DateTimeField({ value, onChange, mode = 'datetime', ...frame }) {
  const date = value ? parseISO(value) : new Date();
  const choose = (chosen) => onChange(format(chosen, PATTERNS[mode].value));
  const pill = { text: value ? format(date, PATTERNS[mode].shown) : 'Not set', icon: 'calendar-outline' };

  // Android has one dialog for the day and another for the time.
  const ask = (part, start, onChosen) =>
    DateTimePickerAndroid.open({ mode: part, value: start, onValueChange: (_, chosen) => onChosen(chosen) });
  const askAndroid = () => ask('date', date, mode === 'date' ? choose : (day) => ask('time', day, choose));

  return (
    <FieldFrame {...frame}>
      {Platform.OS === 'ios' ? (
        <PickerDialog label={frame.label} error={frame.error} onOpen={() => value || choose(date)} {...pill}>
          <DateTimePicker
            mode={mode}
            display="inline"
            themeVariant="light"
            accentColor={colors.brand}
            value={date}
            onValueChange={(_, chosen) => choose(chosen)}
          />
        </PickerDialog>
      ) : (
        <Pressable role="button" aria-label={frame.label} aria-valuetext={pill.text} onPress={askAndroid}>
          <FieldValue error={frame.error} {...pill} />
        </Pressable>
      )}
      {value ? (
        <Button title="Clear" aria-label={`Clear ${frame.label}`} variant="text" compact onPress={() => onChange('')} />
      ) : null}
    </FieldFrame>
  );
}
