import { memo } from 'react';
import { Polygon } from 'react-native-maps';
import { colors } from '../../theme';
import { polygonsOf, toCoordinate } from './coordinates';

const FIFTH_OPAQUE = '33';

/** A GeoJSON Polygon or MultiPolygon. `color` is six-digit hex. */
function Area({ geometry, color = colors.brand, outlined = true, filled = true }) {
  return polygonsOf(geometry).map(([outer, ...holes], index) => (
    <Polygon
      key={index}
      coordinates={outer.map(toCoordinate)}
      holes={holes.map((ring) => ring.map(toCoordinate))}
      fillColor={filled ? color + FIFTH_OPAQUE : 'transparent'}
      strokeColor={outlined ? color : 'transparent'}
      strokeWidth={1.5}
    />
  ));
}

export default memo(Area);
