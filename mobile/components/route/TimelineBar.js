import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { STATES } from '../figures/states';

/** A slider's thumb stops half its width short of each end, and the bar must line up with it. */
const THUMB_RADIUS = 12;

/** A shift from left to right: stationary and no-signal time on a ground of moving time, with a tick over each violation. */
function TimelineBar({ route: { timeline, violations }, from, to }) {
  const percentOf = (ms) => `${Math.min(100, (100 * ms) / Math.max(1, to - from))}%`;
  const left = (instant) => percentOf(Date.parse(instant) - from);
  return (
    <View aria-hidden style={styles.bar}>
      {timeline
        .filter((period) => period.state !== 'moving')
        .map((period) => (
          <View
            key={period.from}
            style={[
              styles.period,
              STATES[period.state].fill,
              { left: left(period.from), width: percentOf(Date.parse(period.to) - Date.parse(period.from)) },
            ]}
          />
        ))}
      {violations.map((violation) => (
        <View key={violation.client_uuid} style={[styles.tick, { left: left(violation.issued_at) }]} />
      ))}
    </View>
  );
}

export default memo(TimelineBar);

const styles = StyleSheet.create({
  bar: { height: 14, marginHorizontal: THUMB_RADIUS, ...STATES.moving.fill },
  period: { position: 'absolute', top: 0, bottom: 0 },
  tick: { position: 'absolute', top: -9, width: 2, height: 7, marginLeft: -1, backgroundColor: colors.danger },
});
