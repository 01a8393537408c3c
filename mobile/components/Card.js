import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, space } from '../theme';

/** `flush` is for rows that bring their own padding. */
export default function Card({ flush, style, ...props }) {
  return <View style={[styles.card, flush ? styles.flush : styles.padded, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.white, borderRadius: radii.card, ...shadows.soft },
  padded: { padding: space.lg, gap: space.md },
  flush: { overflow: 'hidden' },
});
