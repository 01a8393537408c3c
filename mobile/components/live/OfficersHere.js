import { freshnessOf } from '@lotwarden/rules/tracking/freshness.js';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Dialog from '../Dialog';
import OfficerRow from './OfficerRow';
import { ageOf } from './officerStatus';

/** The officers behind one pin who stand too close together for a zoom to part them. */
export default function OfficersHere({ officers, now, onPress, onClose }) {
  return (
    <Dialog title={`${officers.length} officers here`} onClose={onClose}>
      <View style={styles.list}>
        {officers.map((officer) => (
          <OfficerRow
            key={officer.shift_id}
            officer={officer}
            freshness={freshnessOf(officer.position, now)}
            age={ageOf(officer.position, now)}
            onPress={onPress}
          />
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -space.lg },
});
