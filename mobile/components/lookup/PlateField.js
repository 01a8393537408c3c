import { useController } from 'react-hook-form';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { colors, space, type } from '../../theme';
import FieldFrame, { controlStyle } from '../form/FieldFrame';
import IconButton from '../IconButton';

const HEIGHT = 64;

export default function PlateField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'plate' });
  const error = fieldState.error?.message;
  return (
    <FieldFrame label="Plate" error={error}>
      <View style={styles.row}>
        <TextInput
          ref={field.ref}
          aria-label="Plate"
          aria-invalid={Boolean(error)}
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={form.submit}
          submitBehavior="submit"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={1.2}
          style={[controlStyle(error), styles.input, field.value.length > 8 && styles.long]}
        />
        <IconButton icon="search" label="Look up" variant="brand" onPress={form.submit} style={styles.button} />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  input: {
    ...type.entry,
    flex: 1,
    minWidth: 0,
    minHeight: HEIGHT,
    paddingVertical: 0,
    paddingHorizontal: space.gutter,
    borderRadius: HEIGHT / 2,
    borderWidth: 2,
    backgroundColor: colors.white,
    // A phone's keyboard capitalises. Changing the text under Android's keyboard would double its letters.
    ...Platform.select({ web: { textTransform: 'uppercase' } }),
  },
  long: { fontSize: 22, letterSpacing: 0 },
  button: { width: HEIGHT, height: HEIGHT, borderRadius: HEIGHT / 2 },
});
