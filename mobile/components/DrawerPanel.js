import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { colors, shadows, sizes, space } from '../theme';
import IconButton from './IconButton';
import Text from './Text';

/** The panel that slides in at the right of a wide screen. */
export default function DrawerPanel({ title, action, onClose, children }) {
  const [translateX] = useState(() => new Animated.Value(space.xl));
  useEffect(() => {
    const slide = Animated.timing(translateX, { toValue: 0, duration: 140, useNativeDriver: Platform.OS !== 'web' });
    slide.start();
    return () => slide.stop();
  }, [translateX]);

  return (
    <Animated.View role="region" aria-label={title} style={[styles.panel, { transform: [{ translateX }] }]}>
      <View style={styles.bar}>
        <Text variant="title" role="heading" aria-level={2} color={colors.white} numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {action}
        <IconButton icon="close" label="Close" color={colors.white} onPress={onClose} />
      </View>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    zIndex: 20,
    width: sizes.drawer,
    backgroundColor: colors.drawer,
    ...shadows.raised,
  },
  bar: {
    minHeight: sizes.wideHeader,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    backgroundColor: colors.brand,
  },
  title: { flex: 1 },
});
