import { markDifferences } from '@lotwarden/rules/nearMatch.js';
import { StyleSheet, View } from 'react-native';
import { tones } from '../../theme';
import Text from '../Text';

/** A plate with what sets it apart from `other` marked, for the eye and for a screen reader. */
export default function MarkedPlate({ label, plate, other }) {
  const characters = markDifferences(plate, other);
  const spelled = characters.map(({ character, differs }) => (differs ? `${character} (differs)` : character));
  return (
    <View accessible role="group" aria-label={`${label}: ${spelled.join(' ')}`}>
      <Text variant="caption">{label}</Text>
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
