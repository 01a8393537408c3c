import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../theme';
import Button from './Button';
import Disc from './Disc';
import Text from './Text';

export default function EmptyState({ icon = 'file-tray-outline', title, message, action }) {
  return (
    <View style={styles.empty}>
      <Disc icon={icon} size={64} />
      <Text variant="title" style={styles.centred}>
        {title}
      </Text>
      {message ? (
        <Text variant="secondary" style={styles.centred}>
          {message}
        </Text>
      ) : null}
      {action ? <Button variant="secondary" {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.md, paddingVertical: space.xl, paddingHorizontal: space.lg },
  centred: { textAlign: 'center', maxWidth: sizes.dialog },
});
