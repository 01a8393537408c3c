import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from '../theme';

export default function Loading({ label = 'Loading' }) {
  return <ActivityIndicator size="large" color={colors.brand} aria-label={label} style={styles.spinner} />;
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.xl },
});
