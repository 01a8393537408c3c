import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { canDrawMap } from '../../device/map/MapSurface';
import { cornersOf, MapCanvas } from '../map';
import Playhead from './Playhead';
import RouteKey from './RouteKey';
import RouteLayers from './RouteLayers';
import { hasPlace, shapeRoute } from './routeShape';

/** A shift on a map, with the officer where they were `at` an instant, or else at their last position. */
export default function RouteMap({ ref, route, at = null, insets, style, onViolationPress }) {
  const shape = useMemo(() => shapeRoute(route), [route]);
  const fit = useMemo(
    () => [
      ...shape.runs.flatMap((run) => run.points),
      ...route.violations.filter(hasPlace),
      ...cornersOf(route.lot?.boundary),
    ],
    [shape, route],
  );
  const showsMissed = route.missed?.coordinates.length > 0;

  return (
    <View style={[styles.map, style]}>
      <MapCanvas ref={ref} label="Route map" fit={fit} fitKey={route.shift.id} insets={insets}>
        <RouteLayers
          route={route}
          shape={shape}
          showsMissed={showsMissed}
          faded={at !== null}
          onViolationPress={onViolationPress}
        />
        <Playhead shape={shape} at={at} name={route.shift.full_name} />
      </MapCanvas>
      {canDrawMap() && (
        <RouteKey
          top={insets?.top ?? 0}
          missed={showsMissed}
          silent={shape.gaps.length > 0}
          mocked={shape.mocked.length > 0}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
});
