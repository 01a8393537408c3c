import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { space } from '../../theme';
import Text from '../Text';
import EndShiftButton from './EndShiftButton';

/** Names the lot, since payments, events and tickets all go by it. */
export default function ShiftHeading({ shift }) {
  const format = useFormat();
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {shift.lot_name}
        </Text>
        <Text variant="secondary">On shift since {format.time(shift.started_at)}</Text>
      </View>
      <EndShiftButton style={styles.end} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginVertical: -space.xs },
  words: { flex: 1 },
  end: { gap: space.xs, paddingHorizontal: space.sm, marginRight: -space.sm },
});
