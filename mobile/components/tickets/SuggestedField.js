import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../../theme';
import TextField from '../form/TextField';
import Text from '../Text';

/** A text field over a row of common answers, which narrows as the officer types. */
export default function SuggestedField({ suggestions, ...field }) {
  const typed = field.value.trim().toLowerCase();
  const offered = suggestions.filter((word) => word.toLowerCase().startsWith(typed) && word !== field.value);
  return (
    <View style={styles.field}>
      <TextField autoCapitalize="words" autoCorrect={false} {...field} />
      {offered.length > 0 ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.row}
        >
          {offered.map((word) => (
            <Pressable
              key={word}
              role="button"
              onPress={() => field.onChange(word)}
              style={({ pressed }) => [styles.word, pressed && styles.pressed]}
            >
              <Text variant="label" color={colors.brand}>
                {word}
              </Text>
            </Pressable>
          ))}
        </ScrollView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  row: { gap: space.sm },
  word: {
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
  pressed: { backgroundColor: colors.selected },
});
