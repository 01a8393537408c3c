import { freshnessOf } from '@lotwarden/rules/tracking/freshness.js';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { selectLastPingAt } from '../../store/shift/selectors';
import { shadows } from '../../theme';
import Chip from '../Chip';

function lookOf(state, isFresh) {
  if (state === 'off_shift') return { tone: 'neutral', icon: 'moon-outline', label: 'Off shift · not tracking' };
  if (state === null) return { tone: 'neutral', icon: 'locate-outline', label: 'Checking location…' };
  const on = state === 'page' ? 'Tracking is on while this page is open' : 'Tracking is on';
  if (isFresh) return { tone: 'paid', icon: 'navigate', label: on };
  return { tone: 'alert', icon: 'locate-outline', label: `${on} · no GPS fix` };
}

/** It stops being green when the manager's marker would. */
export default function TrackingChip({ state }) {
  const recorded_at = useSelector(selectLastPingAt);
  const isFresh = freshnessOf(recorded_at && { recorded_at }, useNow(10_000)) === 'green';
  return (
    <View role="status" aria-live="polite" style={styles.centre}>
      <Chip {...lookOf(state, isFresh)} style={shadows.soft} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignSelf: 'center', maxWidth: '100%', pointerEvents: 'none' },
});
