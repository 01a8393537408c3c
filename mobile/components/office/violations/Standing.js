import { FLAG_LABELS } from '@lotwarden/rules/statuses.js';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import Chip from '../../Chip';
import StatusChip from '../../StatusChip';

/** A violation's status, and any flags that await review. */
export default function Standing({ violation }) {
  return (
    <View style={styles.chips}>
      <StatusChip status={violation.status} />
      {violation.flags.map((flag) => (
        <Chip key={flag} tone="error" icon="flag" label={FLAG_LABELS[flag]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
