import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { formatCount } from '../../utils/format';
import Button from '../Button';
import Card from '../Card';
import { FIGURES, NO_DATA } from '../figures/catalogue';
import IconButton from '../IconButton';
import Text from '../Text';
import BarChart from './BarChart';
import { axisTop } from './bars';

/** The units that an axis may count in, largest first. */
const AXIS_UNITS = {
  active_s: [
    { size: 3600, name: ' h' },
    { size: 60, name: ' min' },
  ],
  distance_m: [
    { size: 1000, name: ' km' },
    { size: 1, name: ' m' },
  ],
};
const COUNTED = [{ size: 1, name: '' }];

/** A chart with one bar read out in words. The arrows reach the bars that are too thin for a thumb. */
export default function ChartCard({ unit, bars, measure, onOpen, style }) {
  const { label, write } = FIGURES[measure];
  const tallest = Math.max(0, ...bars.map((bar) => bar.value));
  const [picked, setPicked] = useState(null);
  const chosen =
    picked ??
    Math.max(
      0,
      bars.findIndex((bar) => bar.worked && (bar.value ?? 0) === tallest),
    );
  const bar = bars[chosen];
  const axisUnits = AXIS_UNITS[measure] ?? COUNTED;
  const axis = axisUnits.find(({ size }) => size <= tallest) ?? axisUnits.at(-1);

  function describe({ worked, value }) {
    if (!worked) return 'No shifts';
    return value === null ? NO_DATA : write(value, { duration_s: tallest });
  }

  const arrow = (step, icon, word) => (
    <IconButton
      icon={icon}
      label={`${word} ${unit}`}
      disabled={!bars[chosen + step]}
      onPress={() => setPicked(chosen + step)}
    />
  );

  return (
    <Card style={[styles.card, style]}>
      <Text variant="section" role="heading" aria-level={3}>
        {label} by {unit}
      </Text>
      <View style={styles.readout}>
        <View aria-live="polite" style={styles.words}>
          <Text variant="figure">{describe(bar)}</Text>
          <Text variant="secondary">{bar.title}</Text>
        </View>
        {arrow(-1, 'chevron-back', 'Previous')}
        {arrow(1, 'chevron-forward', 'Next')}
      </View>
      <BarChart
        label={`${label} by ${unit}`}
        bars={bars}
        top={axisTop(tallest, axis.size)}
        write={(level) => formatCount(level / axis.size) + axis.name}
        describe={describe}
        chosen={chosen}
        onChoose={setPicked}
      />
      {onOpen ? (
        <Button
          variant="text"
          title={`Shifts of this ${unit}`}
          disabled={!bar.worked}
          onPress={() => onOpen(bar.range)}
        />
      ) : (
        <Text variant="caption" style={styles.note}>
          Each hour of the clock, added up over the period.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingBottom: space.sm },
  readout: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
  words: { flex: 1 },
  note: { paddingVertical: space.md, textAlign: 'center' },
});
