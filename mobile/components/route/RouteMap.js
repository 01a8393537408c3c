import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { canDrawMap } from '../../device/map/MapSurface';
import { useFormat } from '../../hooks/useFormat';
import ListRow from '../ListRow';
import { cornersOf, MapCanvas } from '../map';
import CrowdDialog from '../map/CrowdDialog';
import { isOneSpot } from '../map/gather';
import Playhead from './Playhead';
import RouteKey from './RouteKey';
import RouteLayers from './RouteLayers';
import { hasPlace, shapeOf } from './routeShape';
import { useClock } from './useReplay';
import ViolationPins from './ViolationPins';
import { violationRowOf } from './violationWords';

/** A shift on a map, with the officer where a replay's `clock` has them, or else at their last position. */
export default function RouteMap({ route, clock, insets, onViolationPress }) {
  const format = useFormat();
  const map = useRef(null);
  const [crowd, setCrowd] = useState(null);
  const replaying = useClock(clock, ({ at }) => at !== null);
  const shape = shapeOf(route);
  const fit = useMemo(
    () => [
      ...shape.runs.flatMap((run) => run.points),
      ...route.violations.filter(hasPlace),
      ...cornersOf(route.lot?.boundary),
    ],
    [shape, route],
  );
  const showsMissed = route.missed?.coordinates.length > 0;

  function openGroup(numbered) {
    const positions = numbered.map(({ violation }) => violation);
    if (isOneSpot(positions)) setCrowd(numbered);
    else map.current.fitTo(positions);
  }

  function openViolation(violation) {
    setCrowd(null);
    onViolationPress(violation);
  }

  return (
    <View style={styles.map}>
      <MapCanvas ref={map} label="Route map" fit={fit} fitKey={route.shift.id} insets={insets}>
        <RouteLayers route={route} shape={shape} showsMissed={showsMissed} faded={replaying} />
        <ViolationPins numbered={shape.violations} onViolationPress={openViolation} onGroupPress={openGroup} />
        <Playhead shape={shape} clock={clock} name={route.shift.full_name} />
      </MapCanvas>
      {canDrawMap() && (
        <RouteKey
          top={insets?.top ?? 0}
          missed={showsMissed}
          silent={shape.gaps.length > 0}
          mocked={shape.mocked.length > 0}
        />
      )}
      {crowd && (
        <CrowdDialog title={`${crowd.length} violations here`} onClose={() => setCrowd(null)}>
          {crowd.map((entry) => (
            <ListRow
              key={entry.order}
              {...violationRowOf(entry)}
              trailing={format.time(entry.time)}
              onPress={() => openViolation(entry.violation)}
            />
          ))}
        </CrowdDialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
});
