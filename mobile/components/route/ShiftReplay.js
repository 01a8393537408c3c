import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import ShiftFigures from '../figures/ShiftFigures';
import MapWithPanel from '../map/MapWithPanel';
import Section from '../Section';
import OnShiftNow from './OnShiftNow';
import ReplayControls from './ReplayControls';
import RouteMap from './RouteMap';
import RouteNotices from './RouteNotices';
import { shapeOf } from './routeShape';
import ShiftLog from './ShiftLog';
import { useReplayClock } from './useReplay';

/** One shift's map, replay, figures and log. `picker` and `notice` head the panel, and `footer` ends it. */
export default function ShiftReplay({ route, picker, notice, footer }) {
  const { navigate } = useNavigation();
  const shape = shapeOf(route);
  const from = Date.parse(route.shift.started_at);
  const clock = useReplayClock(from, from + route.figures.duration_s * 1000);
  const [open, setOpen] = useState(false);
  const showMoment = useCallback(
    (time) => {
      setOpen(false);
      clock.seek(time);
    },
    [clock],
  );
  const openRecord = useCallback(({ id }) => navigate('ViolationRecord', { id }), [navigate]);

  const header = useMemo(
    () => (
      <View style={styles.header}>
        {notice}
        {route.shift.ended_at ? null : <OnShiftNow position={route.pings.at(-1)} />}
        <RouteNotices route={route} />
        <ShiftFigures figures={route.figures} />
        <Section title="Log" />
      </View>
    ),
    [route, notice],
  );

  return (
    <MapWithPanel
      name="figures and log"
      open={open}
      onOpenChange={setOpen}
      heading={picker}
      controls={shape.runs.length > 0 && <ReplayControls route={route} shape={shape} clock={clock} />}
      renderMap={(insets) => <RouteMap route={route} clock={clock} insets={insets} onViolationPress={openRecord} />}
    >
      <ShiftLog
        route={route}
        shape={shape}
        header={header}
        footer={footer}
        onSeek={showMoment}
        onViolationPress={openRecord}
      />
    </MapWithPanel>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, padding: space.md, paddingTop: space.xs },
});
