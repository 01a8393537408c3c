import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import { controlStyle } from './FieldFrame';

/** The pill of a field whose value is picked rather than typed. */
export default function FieldValue({ text, icon, error, style, ...props }) {
  return (
    <View style={[controlStyle(error), styles.pill, style]} {...props}>
      <Text numberOfLines={2} style={styles.text}>
        {text}
      </Text>
      <Icon name={icon} size={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.md },
  text: { flex: 1, paddingVertical: space.xs },
});
