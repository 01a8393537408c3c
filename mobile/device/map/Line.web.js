import { memo } from 'react';
import { Polyline, useMap } from 'react-leaflet';
import { colors } from '../../theme';

const PANE_ORDER = { lines: 410, raisedLines: 420 };

/** Each pane is composited apart, so a line that changes every frame never repaints a whole shift's route. */
function paneOf(map, name) {
  if (!map.getPane(name))
    Object.assign(map.createPane(name).style, { zIndex: PANE_ORDER[name], willChange: 'transform' });
  return name;
}

function Line({ points, color = colors.brand, width = 3, dashed = false, raised = false, testID }) {
  const map = useMap();
  if (points.length < 2) return null;
  return (
    <Polyline
      className={testID}
      pane={paneOf(map, raised ? 'raisedLines' : 'lines')}
      positions={points}
      interactive={false}
      smoothFactor={0.5}
      pathOptions={{ color, weight: width, dashArray: dashed ? '6 8' : undefined }}
    />
  );
}

export default memo(Line);
