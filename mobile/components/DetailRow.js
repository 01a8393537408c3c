import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import Icon from './Icon';
import Text from './Text';
import TextOrElement from './TextOrElement';

/** An icon, a label and a value. Without a value it shows nothing. */
export default function DetailRow({ icon, label, value }) {
  if (value == null || value === '' || value === false) return null;
  return (
    <View style={styles.row}>
      {icon ? <Icon name={icon} size={18} /> : null}
      <Text variant="secondary" style={styles.label}>
        {label}
      </Text>
      <View style={styles.value}>
        <TextOrElement selectable style={styles.text}>
          {value}
        </TextOrElement>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  label: { maxWidth: '45%', paddingTop: 1 },
  value: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  text: { flexShrink: 1, minWidth: 0, textAlign: 'right', fontWeight: '500' },
});
