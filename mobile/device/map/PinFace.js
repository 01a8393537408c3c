import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, radii, shadows, sizes, type } from '../../theme';

const CAPTION_HEIGHT = 20;

/** What a pin looks like on a phone: a disc on its position with a caption under it, or a caption alone above it. */
function PinFace({ text, caption, size, color = colors.brand, ink = colors.white, rim = colors.white, badge }) {
  const disc = { width: size, height: size, backgroundColor: color, borderColor: rim };
  return (
    <View collapsable={false} style={[styles.face, size === 0 ? styles.lifted : caption && styles.balanced]}>
      {size > 0 && (
        <View style={[styles.disc, disc]}>
          <Text allowFontScaling={false} style={[styles.text, { color: ink, fontSize: Math.max(12, size / 3) }]}>
            {text}
          </Text>
          {badge && <View style={[styles.badge, { backgroundColor: badge }]} />}
        </View>
      )}
      {caption && (
        <View style={styles.caption}>
          <Text allowFontScaling={false} numberOfLines={1} style={styles.captionText}>
            {caption}
          </Text>
        </View>
      )}
    </View>
  );
}

export default memo(PinFace);

const styles = StyleSheet.create({
  // A native marker is pressed anywhere in its picture, so the clear margin is part of the target.
  face: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 4,
    pointerEvents: 'none',
  },
  balanced: { paddingTop: 4 + CAPTION_HEIGHT },
  lifted: { paddingBottom: 10 + CAPTION_HEIGHT },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill, borderWidth: 2, ...shadows.soft },
  text: { ...type.caption, fontWeight: '700' },
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.white,
  },
  caption: {
    height: CAPTION_HEIGHT,
    maxWidth: 180,
    justifyContent: 'center',
    paddingHorizontal: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
    ...shadows.soft,
  },
  captionText: { ...type.caption, fontWeight: '600', color: colors.text },
});
