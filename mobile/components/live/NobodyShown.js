import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import EmptyState from '../EmptyState';
import LoadError from '../LoadError';
import Loading from '../Loading';
import SetupSteps from '../office/SetupSteps';

/** Why the list of officers is empty. `onClear` is given when a filter is set. */
export default function NobodyShown({ query, onClear }) {
  if (!query.data) return query.error ? <LoadError query={query} /> : <Loading />;
  if (onClear) {
    return <EmptyState icon="search" title="Nobody matches" action={{ title: 'Show everyone', onPress: onClear }} />;
  }
  return (
    <View style={styles.empty}>
      <SetupSteps />
      <EmptyState
        icon="walk-outline"
        title="Nobody is on shift"
        message="Officers appear here as soon as they start one."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { padding: space.sm },
});
