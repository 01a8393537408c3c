import { Pressable, StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import Text from '../Text';

const HEIGHT = 140;
const MOST_TICKS = 4;
const TICK_WIDTH = 64;

/** Bars from zero over a labelled axis. Each says its own value to a screen reader through `describe`. */
export default function BarChart({ label, bars, top, write, describe, chosen, onChoose }) {
  const tickEvery = Math.ceil(bars.length / MOST_TICKS);
  const levels = [top, top / 2, 0];
  return (
    <View role="group" aria-label={label} style={styles.chart}>
      <View aria-hidden style={styles.axis}>
        {levels.map((level) => (
          <Text key={level} variant="caption" allowFontScaling={false} style={styles.level}>
            {level === 0 ? '0' : write(level)}
          </Text>
        ))}
      </View>
      <View style={styles.plot}>
        <View style={styles.rules}>
          {levels.map((level) => (
            <View key={level} style={[styles.rule, level === 0 && styles.baseline]} />
          ))}
        </View>
        {bars.map((bar, index) => (
          <View key={bar.title} style={styles.slot}>
            <Pressable
              role="button"
              aria-label={`${bar.title}: ${describe(bar)}`}
              tabIndex={-1}
              onPress={() => onChoose(index)}
              style={({ hovered }) => [styles.column, (hovered || index === chosen) && styles.chosenColumn]}
            >
              {bar.value !== null && (
                <View
                  style={[
                    styles.bar,
                    { height: Math.max(2, (HEIGHT * bar.value) / top) },
                    index === chosen && styles.chosenBar,
                  ]}
                />
              )}
              {bar.value === null && bar.worked && <View style={[styles.bar, styles.unknown]} />}
            </Pressable>
            {index % tickEvery === 0 && (
              <Text aria-hidden variant="caption" allowFontScaling={false} style={styles.tick}>
                {bar.tick}
              </Text>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.sm, paddingTop: space.sm, paddingBottom: space.gutter },
  axis: { marginVertical: -8, justifyContent: 'space-between' },
  level: { lineHeight: 16, textAlign: 'right' },
  plot: { flex: 1, height: HEIGHT, flexDirection: 'row' },
  rules: { position: 'absolute', inset: 0, justifyContent: 'space-between' },
  rule: { height: 1, backgroundColor: colors.hairline },
  baseline: { backgroundColor: colors.outline },
  slot: { flex: 1 },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', borderRadius: 4 },
  chosenColumn: { backgroundColor: colors.wash8 },
  bar: {
    width: '70%',
    maxWidth: 44,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    backgroundColor: colors.brand,
    opacity: 0.62,
  },
  chosenBar: { opacity: 1 },
  unknown: {
    height: 14,
    backgroundColor: colors.white,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.text,
  },
  tick: {
    position: 'absolute',
    top: HEIGHT + space.xs,
    left: '50%',
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
    textAlign: 'center',
  },
});
