import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../theme';
import Frost from './Frost';
import IconButton from './IconButton';
import Logo from './Logo';
import Text from './Text';
import Wordmark from './Wordmark';

/** A phone's header: the logo and wordmark on a tab, and otherwise Back and the title. */
export default function FloatingHeader({ title, action, onBack }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: top }}>
      <Frost tint={colors.frost} />
      <LinearGradient colors={[colors.wash25, colors.wash8]} style={StyleSheet.absoluteFill} />
      <View style={[styles.bar, onBack && styles.withBack]}>
        {onBack ? (
          <>
            <IconButton icon="chevron-back" label="Back" onPress={onBack} />
            <Text variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.title}>
              {title}
            </Text>
          </>
        ) : (
          <>
            <Logo />
            <Wordmark role="heading" aria-label={title} numberOfLines={1} style={styles.title} />
          </>
        )}
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.gutter,
    paddingRight: space.md,
  },
  withBack: { gap: 0, paddingLeft: space.xs },
  title: { flex: 1 },
});
