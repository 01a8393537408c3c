import { StyleSheet, View } from 'react-native';
import Chip from '../Chip';
import Text from '../Text';

/** Whose figures a row holds, marked when they rest on mock locations. */
export default function RowTitle({ title, note, figures }) {
  return (
    <View style={styles.title}>
      <Text variant="strong" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="caption">{note}</Text>
      {figures.mocked_pings > 0 && <Chip tone="alert" icon="warning" label="Mock locations" />}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: 2 },
});
