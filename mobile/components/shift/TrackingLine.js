import { freshnessOf } from '@lotwarden/rules/tracking/freshness.js';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { selectLastPingAt } from '../../store/shift/selectors';
import { space, tones } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';

function lookOf(state, isFresh) {
  if (state === 'off_shift') return { tone: 'neutral', icon: 'moon-outline', label: 'Off shift · not tracking' };
  if (state === null) return { tone: 'neutral', icon: 'locate-outline', label: 'Checking location…' };
  const on = state === 'page' ? 'Tracking is on while this page is open' : 'Tracking is on';
  if (isFresh) return { tone: 'fine', icon: 'navigate', label: on };
  return { tone: 'alert', icon: 'locate-outline', label: `${on} · no GPS fix` };
}

/** It stops being green when the manager's marker would. */
export default function TrackingLine({ state }) {
  const recorded_at = useSelector(selectLastPingAt);
  const isFresh = freshnessOf(recorded_at && { recorded_at }, useNow(10_000)) === 'green';
  const { tone, icon, label } = lookOf(state, isFresh);
  const { background, color } = tones[tone];
  return (
    <View role="status" aria-live="polite" style={[styles.line, { backgroundColor: background }]}>
      <Icon name={icon} size={13} color={color} />
      <Text variant="caption" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
  },
  label: { flexShrink: 1, fontWeight: '600' },
});
