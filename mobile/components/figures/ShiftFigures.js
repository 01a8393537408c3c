import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../theme';
import { formatCount } from '../../utils/format';
import Banner from '../Banner';
import Text from '../Text';
import FigureExplanation from './FigureExplanation';
import FigureTile from './FigureTile';
import { STATES } from './states';

const HEADLINE = ['distance_m', 'active_s', 'violations_per_hour'];
const WORK = ['violations', 'void_rate', 'dismissal_rate', 'duration_s', 'lookups', 'lookups_per_hour'];
const PLACE = ['in_lot_s', 'lot_coverage', 'signal_coverage'];

/** The figures of a shift, or of many together, alike for officer and manager. `sideBySide` is for a wide page. */
function ShiftFigures({ figures, sideBySide }) {
  const [explained, setExplained] = useState(null);
  const tile = (name, look) => <FigureTile key={name} figures={figures} name={name} onPress={setExplained} {...look} />;
  const states = Object.values(STATES);
  const panel = [styles.panel, sideBySide && styles.half];

  return (
    <View style={styles.figures}>
      {figures.mocked_pings > 0 && (
        <Banner
          tone="alert"
          title="Mock locations"
          message={`${formatCount(figures.mocked_pings)} of ${formatCount(figures.pings)} positions came from an app that sets the phone’s location. They are counted in these figures.`}
        />
      )}
      <View style={[styles.figures, sideBySide && styles.row]}>
        <View style={panel}>
          {HEADLINE.map((name) => tile(name, { size: sideBySide ? 28 : 18 }))}
          <View style={styles.split}>
            {states
              .filter(({ figure }) => figures[figure] > 0)
              .map(({ figure, fill }) => (
                <View key={figure} style={[styles.part, fill, { flexGrow: figures[figure] }]} />
              ))}
          </View>
          {states.map(({ figure, fill }) => tile(figure, { swatch: fill }))}
        </View>
        <View style={panel}>{[...WORK, ...PLACE].map((name) => tile(name))}</View>
      </View>
      <Text variant="caption" style={styles.hint}>
        Select a figure to see how it is worked out.
      </Text>
      {explained && <FigureExplanation figures={figures} name={explained} onClose={() => setExplained(null)} />}
    </View>
  );
}

export default memo(ShiftFigures);

const styles = StyleSheet.create({
  figures: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.lg },
  half: { flex: 1, alignContent: 'space-around' },
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xs,
    borderRadius: radii.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: colors.strip,
  },
  split: { width: '100%', flexDirection: 'row', gap: 2, paddingHorizontal: space.md, paddingVertical: space.xs },
  part: { flexBasis: 0, minWidth: 3, height: 12, borderRadius: 4 },
  hint: { textAlign: 'center' },
});
