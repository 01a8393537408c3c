import { StyleSheet, View } from 'react-native';
import Chip from '../Chip';
import { trackingGapOf } from '../figures/catalogue';
import Text from '../Text';

/** Whose figures a row holds, marked when they rest on mock locations or on too few positions. */
export default function RowTitle({ title, note, figures }) {
  const gap = trackingGapOf(figures);
  return (
    <View style={styles.title}>
      <Text variant="strong" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="caption" numberOfLines={2}>
        {note}
      </Text>
      {figures.mocked_pings > 0 && <Chip tone="alert" icon="warning" label="Mock locations" />}
      {gap && <Chip icon="cloud-offline-outline" label={gap} />}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: 2 },
});
