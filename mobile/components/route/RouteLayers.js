import { memo, useMemo } from 'react';
import { colors } from '../../theme';
import { formatDuration } from '../../utils/format';
import { Area, Line, LotOutlines, Pin } from '../map';
import { gather, placeInView, useMapView } from '../map/gather';

const STOP_ROOM = { width: 84, height: 56 };
/** Beyond this many pings the laps lie over each other, and a thinner line keeps them apart. */
const DENSE_PINGS = 600;

/** A lone ping is drawn as a dot. */
const drawable = (points) => (points.length > 1 ? points : [points[0], points[0]]);

function RouteLayers({ route, shape, showsMissed, faded }) {
  const view = useMapView();
  const lots = useMemo(() => (route.lot ? [route.lot] : []), [route.lot]);
  const longestFirst = useMemo(() => [...route.stops].sort((a, b) => b.duration_s - a.duration_s), [route.stops]);
  const stops = placeInView(longestFirst, (stop) => stop, view);
  const line = { color: faded ? colors.brandSoft : colors.brand, width: route.pings.length > DENSE_PINGS ? 2 : 4 };

  return (
    <>
      <LotOutlines lots={lots} filled={shape.runs.length === 0} />
      {showsMissed && <Area geometry={route.missed} color={colors.markerAmber} outlined={false} />}
      {shape.gaps.map((points) => (
        <Line key={points[0].time} testID="route-silence" points={points} color={colors.markerGrey} width={2} dashed />
      ))}
      {shape.runs.map(({ time, points }) => (
        <Line key={time} testID="route-line" points={drawable(points)} {...line} />
      ))}
      {shape.mocked.map((points) => (
        <Line
          key={points[0].time}
          testID="route-mock"
          points={drawable(points)}
          color={colors.danger}
          width={5}
          raised
        />
      ))}
      {gather(stops, STOP_ROOM).map(({ position, items: [stop] }) => (
        <Pin
          key={stop.from}
          position={position}
          label={`Stop of ${formatDuration(stop.duration_s)}`}
          caption={formatDuration(stop.duration_s)}
          size={18}
          color={colors.white}
          rim={colors.brand}
          layer={1}
        />
      ))}
    </>
  );
}

export default memo(RouteLayers);
