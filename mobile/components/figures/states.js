import { colors } from '../../theme';

/** The three states of a shift's time. They differ in lightness and outline as well as in hue. */
export const STATES = {
  moving: { label: 'Moving', icon: 'walk', figure: 'moving_s', fill: { backgroundColor: colors.brand } },
  stationary: {
    label: 'Stationary',
    icon: 'pause',
    figure: 'stationary_s',
    fill: { backgroundColor: colors.brandSoft },
  },
  no_signal: {
    label: 'No signal',
    icon: 'cloud-offline',
    figure: 'no_signal_s',
    fill: { backgroundColor: colors.white, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  },
};
