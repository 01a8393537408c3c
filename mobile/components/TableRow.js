import { StyleSheet, View } from 'react-native';
import { colors } from '../theme';
import Row from './Row';
import TextOrElement from './TextOrElement';

/** One row of a DataList on a wide screen; without an item, its column titles. */
export default function TableRow({ columns, item, style, ...props }) {
  return (
    <Row style={[!item && styles.head, style]} {...props}>
      {columns.map(({ title, flex = 1, align, render }, index) => (
        <View key={index} style={[styles.cell, { flex }, align === 'right' && styles.right]}>
          <TextOrElement
            variant={item ? (index === 0 ? 'strong' : 'body') : 'section'}
            numberOfLines={item && 2}
            style={[item && styles.text, { textAlign: align }]}
          >
            {item ? render(item) : title}
          </TextOrElement>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  head: { minHeight: 44, backgroundColor: colors.strip },
  cell: { minWidth: 0 },
  right: { flexDirection: 'row', justifyContent: 'flex-end' },
  text: { fontSize: 14, fontVariant: ['tabular-nums'] },
});
