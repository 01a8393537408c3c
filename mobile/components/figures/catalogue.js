import { knownFigure } from '@lotwarden/rules/tracking/figures.js';
import { formatCount, formatDistance, formatDuration } from '../../utils/format';

export const NO_DATA = 'No data';

/** Rounding never turns "a little" into 0% or "nearly all" into 100%. */
function percent(share) {
  if (share > 0 && share < 0.005) return '<1%';
  return share < 1 && share >= 0.995 ? '>99%' : `${Math.round(share * 100)}%`;
}

/** Sums over many shifts are all written in hours, which keeps them on one line and lets them be compared. */
const duration = (seconds, { duration_s }) =>
  duration_s <= 12 * 3600 || seconds < 3600
    ? formatDuration(seconds)
    : `${formatCount(Math.round(seconds / 360) / 10)} h`;

/** With less of their time tracked than this, figures that rest on the route say so wherever they are shown. */
const WELL_TRACKED = 0.8;

/** Words for figures that rest on too few positions, or null. With no work either, they read "No data" anyway. */
export function trackingGapOf({ pings, active_s, signal_coverage }) {
  if (pings === 0) return active_s > 0 ? 'Not tracked' : null;
  return (signal_coverage ?? 1) < WELL_TRACKED ? 'Partly tracked' : null;
}

const rate = (value) => (value > 0 && value < 0.05 ? '<0.1' : value.toFixed(1));
const noLocation = () => 'No location was received, so this is unknown. It does not mean that the officer stood still.';
const tooShort = () => 'There are under 5 minutes of shift time, which is too little for an hourly rate.';
const noOutline = (figures) =>
  figures.pings === 0 ? noLocation() : 'It needs both a route and an outline of the lot.';

/** Each figure's name, how it is written and worked out, the figures that it rests on, and why it may be unknown. */
export const FIGURES = {
  distance_m: {
    label: 'Distance',
    write: formatDistance,
    method:
      'The length of the route while moving. GPS drift at a standstill, far-off fixes and silences add nothing to it.',
    parts: ['moving_s', 'no_signal_s'],
    whyUnknown: noLocation,
  },
  active_s: {
    label: 'Active time',
    write: duration,
    method: 'Time spent moving, plus any other time within 2 minutes of a lookup or violation.',
    parts: ['moving_s', 'duration_s', 'no_signal_s'],
    whyUnknown: noLocation,
  },
  violations_per_hour: {
    label: 'Violations per hour',
    write: rate,
    method: 'Violations that are not void, over the time on shift. It depends on how people park, so it is no target.',
    parts: ['violations', 'duration_s'],
    whyUnknown: tooShort,
  },
  duration_s: {
    label: 'On shift',
    write: duration,
    method: 'From the start of a shift to its end, or to now while it is open. A shift ends by itself after 12 hours.',
    parts: ['moving_s', 'stationary_s', 'no_signal_s'],
  },
  lookups: { label: 'Lookups', write: formatCount, method: 'Plates looked up on shift, offline ones included.' },
  lookups_per_hour: {
    label: 'Lookups per hour',
    write: rate,
    method: 'Plates looked up, over the time on shift. It shows the checking that was done when nobody was cited.',
    parts: ['lookups', 'duration_s'],
    whyUnknown: tooShort,
  },
  violations: {
    label: 'Violations',
    write: formatCount,
    method: 'Violations issued on shift, less those that a manager has voided.',
    parts: ['issued', 'voided'],
  },
  void_rate: {
    label: 'Void rate',
    write: percent,
    method: 'The share of issued violations that a manager has voided.',
    parts: ['voided', 'issued'],
    whyUnknown: () => 'No violation was issued.',
  },
  dismissal_rate: {
    label: 'Dismissal rate',
    write: percent,
    method: 'The share of violations, void ones aside, that were dismissed after a dispute.',
    parts: ['dismissed', 'violations'],
    whyUnknown: () => 'There is no violation that could have been dismissed.',
  },
  in_lot_s: {
    label: 'Time in lot',
    write: duration,
    method: 'Time inside the lot’s outline or at its edge. Time with no signal counts as neither inside nor outside.',
    parts: ['duration_s', 'no_signal_s'],
    whyUnknown: noOutline,
  },
  lot_coverage: {
    label: 'Lot covered',
    write: percent,
    method:
      'The share of the lot that the route passed within 20 m of. A shift’s map shades the rest. Over several shifts it is their average, by length.',
    parts: ['signal_coverage'],
    whyUnknown: noOutline,
  },
  signal_coverage: {
    label: 'Signal coverage',
    write: percent,
    method:
      'The share of shift time with a known position. When it is low, distance and active time are too low as well, through no fault of the officer.',
    parts: ['no_signal_s', 'duration_s'],
    whyUnknown: () => 'There is no shift time yet.',
  },
  moving_s: {
    label: 'Moving',
    write: duration,
    method: 'Time when the route was getting somewhere. A slow walk counts, and GPS drift does not.',
    whyUnknown: noLocation,
  },
  stationary_s: {
    label: 'Stationary',
    write: duration,
    method: 'Time in one place with a signal. It includes looking up plates and writing tickets.',
    whyUnknown: noLocation,
  },
  no_signal_s: {
    label: 'No signal',
    write: duration,
    method: 'Silences of over 5 minutes. What the officer did then is unknown, so it is never counted as idle.',
  },
  issued: { label: 'Issued', write: formatCount },
  voided: { label: 'Voided', write: formatCount },
  dismissed: { label: 'Dismissed', write: formatCount },
};

/** A figure in words. One that lacks data says so and is never written as zero. */
export function writeFigure(figures, name) {
  const value = knownFigure(figures, name);
  return value === null ? NO_DATA : FIGURES[name].write(value, figures);
}
