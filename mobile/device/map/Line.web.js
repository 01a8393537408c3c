import { memo, useMemo } from 'react';
import { Polyline, useMap } from 'react-leaflet';
import { colors } from '../../theme';

const PANES = {
  lines: { zIndex: 410 },
  // Composited apart, so that a line which changes every frame never repaints a whole shift's route.
  raisedLines: { zIndex: 420, willChange: 'transform' },
};

function paneOf(map, name) {
  if (!map.getPane(name)) Object.assign(map.createPane(name).style, PANES[name]);
  return name;
}

function Line({ points, color = colors.brand, width = 3, dashed = false, raised = false, testID }) {
  const map = useMap();
  const look = useMemo(() => ({ color, weight: width, dashArray: dashed ? '6 8' : undefined }), [color, width, dashed]);
  if (points.length < 2) return null;
  return (
    <Polyline
      className={testID}
      pane={paneOf(map, raised ? 'raisedLines' : 'lines')}
      positions={points}
      interactive={false}
      smoothFactor={0.5}
      pathOptions={look}
    />
  );
}

export default memo(Line);
