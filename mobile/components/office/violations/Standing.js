import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import Chip from '../../Chip';
import StatusChip from '../../StatusChip';
import { FLAGS } from './flags';

/** A violation's status, and any flags that await review. */
export default function Standing({ violation }) {
  return (
    <View style={styles.chips}>
      <StatusChip status={violation.status} />
      {violation.flags.map((flag) => (
        <Chip key={flag} tone="error" icon="flag" label={FLAGS[flag].title} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
