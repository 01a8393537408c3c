import { memo, useMemo } from 'react';
import { Polygon } from 'react-leaflet';
import { colors } from '../../theme';
import { polygonsOf } from './coordinates';

function Area({ geometry, color = colors.brand, outlined = true, filled = true }) {
  const positions = useMemo(() => polygonsOf(geometry), [geometry]);
  return (
    <Polygon
      positions={positions}
      interactive={false}
      smoothFactor={0}
      pathOptions={{ color, stroke: outlined, weight: 1.5, fill: filled, fillOpacity: 0.2, fillRule: 'evenodd' }}
    />
  );
}

export default memo(Area);
