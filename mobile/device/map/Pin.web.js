import { divIcon } from 'leaflet';
import { useEffect, useMemo, useState } from 'react';
import { createPortal } from 'react-dom';
import { Marker } from 'react-leaflet';
import PinFace from './PinFace';

const LAYER_STEP = 2000;

/** React draws the face into an empty Leaflet icon, so a name is never handed to Leaflet, which would read it as HTML. */
export default function Pin({ position, label, layer = 0, size = 32, onPress, onDragEnd, ...face }) {
  const [holder] = useState(() => document.createElement('div'));
  const [element, setElement] = useState(null);
  const icon = useMemo(() => divIcon({ html: holder, className: 'map-pin', iconSize: [size, size] }), [holder, size]);
  const place = useMemo(() => [position.lat, position.lng], [position.lat, position.lng]);
  const interactive = Boolean(onPress || onDragEnd);

  useEffect(() => {
    if (!element || !label) return;
    element.setAttribute('aria-label', label);
    element.setAttribute('role', interactive ? 'button' : 'img');
  }, [element, label, interactive]);

  const eventHandlers = {
    click: () => onPress?.(),
    keydown: ({ originalEvent }) => ['Enter', ' '].includes(originalEvent.key) && onPress?.(),
    dragend: ({ target }) => onDragEnd({ ...target.getLatLng().wrap() }),
  };

  return (
    <>
      <Marker
        position={place}
        icon={icon}
        interactive={interactive}
        keyboard={interactive}
        draggable={Boolean(onDragEnd)}
        zIndexOffset={layer * LAYER_STEP}
        eventHandlers={{ ...eventHandlers, add: ({ target }) => setElement(target.getElement()) }}
      />
      {createPortal(<PinFace size={size} {...face} />, holder)}
    </>
  );
}
