import { useWindowDimensions } from 'react-native';
import { countOf } from '../../utils/format';
import { FIGURES, NO_DATA, writeFigure } from '../figures/catalogue';

/** Void and dismissal rates stand beside the count, so that it is never read alone. */
const COLUMNS = {
  duration_s: { title: 'On shift', flex: 1.3, needsRoom: true },
  active_s: { title: 'Active', flex: 1.3 },
  distance_m: { title: 'Distance', flex: 1.15 },
  lot_coverage: { title: 'Lot covered', flex: 1.15, needsRoom: true },
  lookups_per_hour: { title: 'Lookups an hour', flex: 1.15, needsRoom: true },
  violations: { title: 'Violations', flex: 1.4 },
  violations_per_hour: { title: 'Per hour', flex: 0.9, needsRoom: true },
  void_rate: { title: 'Void', flex: 0.9 },
  dismissal_rate: { title: 'Dismissed', flex: 1.3 },
  signal_coverage: { title: 'Signal', flex: 0.9 },
};

const ROOMY_WINDOW = 1340;

/** DataList columns for the figures that `figuresOf` finds in an item, as many as the window has room for. */
export function useFigureColumns(figuresOf) {
  const roomy = useWindowDimensions().width >= ROOMY_WINDOW;
  return Object.entries(COLUMNS)
    .filter(([, { needsRoom }]) => roomy || !needsRoom)
    .map(([name, column]) => ({ ...column, align: 'right', render: (item) => writeFigure(figuresOf(item), name) }));
}

/** The same in two lines, for a phone's list. */
export function figureLines(figures) {
  const part = (name, word) => {
    const value = writeFigure(figures, name);
    return value === NO_DATA ? `${FIGURES[name].label}: no data` : `${value} ${word}`.trim();
  };
  const rates = figures.issued > 0 ? [part('void_rate', 'void'), part('dismissal_rate', 'dismissed')] : [];
  return [
    [part('active_s', 'active'), part('distance_m', '')].join(' · '),
    [countOf(figures.violations, 'violation'), ...rates].join(' · '),
  ].join('\n');
}
