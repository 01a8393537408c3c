import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../theme';
import IconButton from './IconButton';
import Text from './Text';

/** A wide screen's title bar, under the gradient header. */
export default function PageHeading({ title, action, onBack }) {
  return (
    <View style={[styles.bar, onBack && styles.withBack]}>
      {onBack ? <IconButton icon="chevron-back" label="Back" onPress={onBack} /> : null}
      <Text variant="title" role="heading" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <View>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.target + space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.gutter,
    backgroundColor: colors.white,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  withBack: { paddingLeft: space.xs },
  title: { flex: 1 },
});
