import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { colors, radii, shadows, space, tones } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';

const PLAIN = { background: colors.white, color: colors.text };
const TONES = { stop: tones.blocked, good: tones.paid, doubtful: tones.alert };

export default function StatusCard({ icon, label, look, value, detail }) {
  const { background, color } = TONES[look] ?? PLAIN;
  const quiet = TONES[look] ? color : colors.secondary;
  const isNarrow = useIsNarrow();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${[value, detail].filter(Boolean).join(', ')}`}
      aria-busy={look === 'pending'}
      style={[styles.card, isNarrow && styles.narrowCard, { backgroundColor: background }]}
    >
      <View style={styles.heading}>
        {look === 'pending' ? (
          <ActivityIndicator color={quiet} size={16} aria-hidden />
        ) : (
          <Icon name={icon} size={16} color={quiet} />
        )}
        <Text variant="label" color={quiet} style={[styles.label, isNarrow && styles.narrow]}>
          {label}
        </Text>
      </View>
      <Text variant="figure" color={color}>
        {value}
      </Text>
      {detail ? (
        <Text variant="secondary" color={quiet} numberOfLines={2}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%', gap: 2, padding: space.md, borderRadius: radii.card, ...shadows.soft },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
  label: { flex: 1 },
  narrowCard: { paddingHorizontal: space.sm },
  narrow: { fontSize: 12 },
});
