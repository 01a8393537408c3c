import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import Banner from '../Banner';
import SetupSteps from '../office/SetupSteps';

/** Why the list of officers is empty, short enough for a phone's closed card. `onClear` is given when a filter is set. */
export default function NobodyShown({ onClear }) {
  return (
    <View style={styles.empty}>
      <SetupSteps style={styles.steps} />
      {onClear ? (
        <Banner icon="search" title="Nobody matches" action={{ title: 'Show all', onPress: onClear }} />
      ) : (
        <Banner icon="walk-outline" title="Nobody is on shift" message="Officers appear here once they start one." />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { gap: space.sm, padding: space.sm, paddingTop: 0 },
  steps: { backgroundColor: colors.strip },
});
