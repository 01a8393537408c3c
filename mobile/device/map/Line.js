import { memo } from 'react';
import { Polyline } from 'react-native-maps';
import { colors } from '../../theme';
import { toCoordinate } from './coordinates';

/** A line through `{lat, lng}` points. A `raised` one lies over the others and is cheap to change often. */
function Line({ points, color = colors.brand, width = 3, dashed = false, raised = false, testID }) {
  if (points.length < 2) return null;
  return (
    <Polyline
      testID={testID}
      coordinates={points.map(toCoordinate)}
      strokeColor={color}
      strokeWidth={width}
      lineCap={dashed ? 'butt' : 'round'}
      lineJoin="round"
      lineDashPattern={dashed ? [8, 8] : undefined}
      zIndex={raised ? 2 : 1}
    />
  );
}

export default memo(Line);
