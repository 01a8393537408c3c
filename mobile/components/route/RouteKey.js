import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, space } from '../../theme';
import Text from '../Text';

/** Names the marks of this route that do not explain themselves. */
function RouteKey({ top, missed, silent, mocked }) {
  const entries = [
    missed && { mark: styles.missed, words: 'Not passed within 20 m' },
    silent && { mark: styles.silent, words: 'No signal' },
    mocked && { mark: styles.mocked, words: 'Mock location' },
  ].filter(Boolean);
  if (entries.length === 0) return null;
  return (
    <View style={[styles.corner, { top: top + space.sm }]}>
      <View style={styles.key}>
        {entries.map(({ mark, words }) => (
          <View key={words} style={styles.entry}>
            <View style={[styles.mark, mark]} />
            <Text variant="caption" maxFontSizeMultiplier={1.3}>
              {words}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export default memo(RouteKey);

const styles = StyleSheet.create({
  corner: { position: 'absolute', left: space.md, right: space.md, alignItems: 'flex-start', pointerEvents: 'none' },
  key: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radii.row,
    backgroundColor: colors.white,
    ...shadows.soft,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  mark: { width: 14 },
  missed: { height: 12, borderRadius: 2, backgroundColor: colors.markerAmber, opacity: 0.35 },
  silent: { height: 2, borderLeftWidth: 5, borderRightWidth: 5, borderColor: colors.markerGrey },
  mocked: { height: 4, borderRadius: 2, backgroundColor: colors.danger },
});
