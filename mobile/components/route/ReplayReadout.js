import { StyleSheet, View } from 'react-native';
import Text from '../Text';
import { useMomentWords } from './useMomentWords';

export default function ReplayReadout({ clock, shape }) {
  const [time, state] = useMomentWords(clock, shape);
  return (
    <View style={styles.readout}>
      <Text variant="figure" numberOfLines={1}>
        {time}
      </Text>
      <Text variant="secondary" numberOfLines={1}>
        {state}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flex: 1 },
});
