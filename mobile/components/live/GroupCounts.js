import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../../theme';
import { formatCount } from '../../utils/format';
import Text from '../Text';
import { FRESHNESS } from './officerStatus';

const GROUPS = Object.entries({ ...FRESHNESS, outside: { label: 'Outside lot', color: colors.danger } });

/** The key to the markers' colours, with how many have each. Pressing one narrows the map and the list to it. */
function GroupCounts({ chosen, onChoose, ...counts }) {
  return (
    <View role="group" aria-label="Officers by their last position" style={styles.strip}>
      {GROUPS.map(([group, { label, color }]) => (
        <Pressable
          key={group}
          role="checkbox"
          aria-checked={group === chosen}
          aria-label={`${formatCount(counts[group])} ${label}`}
          onPress={() => onChoose(group === chosen ? undefined : group)}
          style={({ pressed, hovered }) => [
            styles.group,
            hovered && styles.hovered,
            (pressed || group === chosen) && styles.chosen,
          ]}
        >
          <View style={styles.count}>
            <View style={[styles.dot, group === 'none' ? styles.hollow : { backgroundColor: color }]} />
            <Text variant="figure" maxFontSizeMultiplier={1.3} style={styles.number}>
              {formatCount(counts[group])}
            </Text>
          </View>
          <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.label}>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

export default memo(GroupCounts);

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    marginHorizontal: space.sm,
    marginBottom: space.sm,
    borderRadius: radii.card,
    backgroundColor: colors.strip,
  },
  group: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.target,
    alignItems: 'center',
    paddingVertical: 6,
    paddingHorizontal: 2,
    borderRadius: radii.card,
  },
  hovered: { backgroundColor: colors.wash8 },
  chosen: { backgroundColor: colors.selected },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  number: { fontSize: 16 },
  dot: { width: 10, height: 10, borderRadius: 5 },
  hollow: { borderWidth: 1.5, borderColor: colors.outline },
  label: { textAlign: 'center' },
});
