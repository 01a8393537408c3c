import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { colors, radii, shadows, space } from '../../theme';
import Text from '../Text';
import FigureCaveats from './FigureCaveats';
import FigureExplanation from './FigureExplanation';
import FigureTile from './FigureTile';
import { STATES } from './states';

const HEADLINE = ['distance_m', 'active_s', 'violations_per_hour'];
const WORK = ['violations', 'void_rate', 'dismissal_rate', 'duration_s', 'lookups', 'lookups_per_hour'];
const PLACE = ['in_lot_s', 'lot_coverage', 'signal_coverage'];
/** The sizes of figures and of headline figures at which "11 h 20 min" keeps to one line. */
function sizesFor(windowWidth, sideBySide) {
  if (sideBySide && windowWidth >= 1340) return [16, 28];
  return windowWidth < 375 ? [14, 15] : [16, 18];
}

/** The figures of a shift, or of many together, alike for officer and manager. `onPage` is for the grey page. */
function ShiftFigures({ figures, onPage }) {
  const sideBySide = useIsWide() && onPage;
  const [size, headlineSize] = sizesFor(useWindowDimensions().width, sideBySide);
  const [explained, setExplained] = useState(null);
  const tile = (name, look) => (
    <FigureTile key={name} figures={figures} name={name} size={size} onPress={setExplained} {...look} />
  );
  const states = Object.values(STATES);
  const panel = [styles.panel, onPage && styles.card, sideBySide && styles.half];

  return (
    <View style={styles.figures}>
      <FigureCaveats figures={figures} />
      <View style={[styles.figures, sideBySide && styles.row]}>
        <View style={panel}>
          {HEADLINE.map((name) => tile(name, { size: headlineSize }))}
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
  card: { borderWidth: 0, backgroundColor: colors.white, ...shadows.soft },
  split: { width: '100%', flexDirection: 'row', gap: 2, paddingHorizontal: space.md, paddingVertical: space.xs },
  part: { flexBasis: 0, minWidth: 3, height: 12, borderRadius: 4 },
  hint: { textAlign: 'center' },
});
