import { useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';
import { toCoordinate, toPosition } from './coordinates';
import PinFace from './PinFace';

const CENTRE = { x: 0.5, y: 0.5 };
const SETTLE_MS = 500;

/** Android redraws a tracked marker's picture all the time, so it is tracked only just after its look has changed. */
function useIsSettling(look) {
  const [settled, setSettled] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(look), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [look]);
  return settled !== look;
}

/** A marker. `label` is its accessible name, a higher `layer` lies on top, and the rest is its PinFace. */
export default function Pin({ position, label, layer = 0, size = 32, onPress, onDragEnd, ...face }) {
  const settling = useIsSettling(JSON.stringify([size, face]));
  return (
    <Marker
      coordinate={toCoordinate(position)}
      anchor={CENTRE}
      accessibilityLabel={label}
      accessibilityRole={onPress ? 'button' : 'image'}
      draggable={Boolean(onDragEnd)}
      stopPropagation
      tracksViewChanges={settling}
      zIndex={layer}
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent }) => onDragEnd(toPosition(nativeEvent.coordinate))}
    >
      <PinFace size={size} {...face} />
    </Marker>
  );
}
