import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import ShiftFigures from '../figures/ShiftFigures';
import MapWithPanel from '../map/MapWithPanel';
import Section from '../Section';
import ReplayControls from './ReplayControls';
import RouteMap from './RouteMap';
import RouteNotices from './RouteNotices';
import { shapeRoute } from './routeShape';
import ShiftLog from './ShiftLog';
import { useReplay } from './useReplay';

/** One shift's map, replay, figures and log. `picker` and `notice` head the panel, and `footer` ends it. */
export default function ShiftReplay({ route, picker, notice, footer }) {
  const { navigate } = useNavigation();
  const shape = useMemo(() => shapeRoute(route), [route]);
  const from = Date.parse(route.shift.started_at);
  const replay = useReplay(from, from + route.figures.duration_s * 1000);
  const [open, setOpen] = useState(false);
  const { seek } = replay;
  const showMoment = useCallback(
    (time) => {
      setOpen(false);
      seek(time);
    },
    [seek],
  );
  const openRecord = useCallback(({ id }) => navigate('ViolationRecord', { id }), [navigate]);

  const header = useMemo(
    () => (
      <View style={styles.header}>
        {notice}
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
      controls={shape.runs.length > 0 && <ReplayControls route={route} shape={shape} replay={replay} />}
      renderMap={(insets) => <RouteMap route={route} at={replay.at} insets={insets} onViolationPress={openRecord} />}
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
