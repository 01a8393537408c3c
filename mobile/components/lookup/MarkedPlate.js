import { markDifferences } from '@lotwarden/rules/nearMatch.js';
import { StyleSheet, View } from 'react-native';
import { tones } from '../../theme';
import Text from '../Text';

/** O and 0, or I and 1, look alike on a screen too, so a single difference is also put in words. */
function nameDifference(characters) {
  const [first, second] = characters.filter(({ differs }) => differs).map(({ character }) => character);
  if (second || !/^[A-Z0-9]$/.test(first)) return null;
  return `${/\d/.test(first) ? 'digit' : 'letter'} ${first}`;
}

/** A plate with what sets it apart from `other` marked, for the eye and for a screen reader. */
export default function MarkedPlate({ label, plate, other }) {
  const characters = markDifferences(plate, other);
  const spelled = characters.map(({ character, differs }) => (differs ? `${character} (differs)` : character));
  return (
    <View accessible role="group" aria-label={`${label}: ${spelled.join(' ')}`}>
      <Text variant="caption">{[label, nameDifference(characters)].filter(Boolean).join(': ')}</Text>
      <Text variant="title" style={styles.plate}>
        {characters.map(({ character, differs }, i) => (
          <Text key={i} variant="title" style={differs && styles.differs}>
            {character}
          </Text>
        ))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { letterSpacing: 2 },
  differs: { backgroundColor: tones.caution.background, fontWeight: '800', textDecorationLine: 'underline' },
});
