import { divIcon, DomUtil } from 'leaflet';
import { useEffect, useMemo, useState } from 'react';
import { Marker } from 'react-leaflet';
import { useSteadyCallback } from '../../hooks/useSteadyCallback';
import { colors, sizes } from '../../theme';

const LAYER_STEP = 2000;

/** The web's PinFace. It is built from elements, as Leaflet would read a string, and so a name, as HTML. */
function drawFace({ text, caption, size, color = colors.brand, ink = colors.white, rim = colors.white, badge }) {
  const face = DomUtil.create('div', size > 0 ? 'map-face' : 'map-face map-face-lifted');
  const add = (className, words, style) => {
    const part = DomUtil.create('div', className, face);
    part.textContent = words ?? '';
    Object.assign(part.style, style);
  };
  const disc = { width: `${size}px`, height: `${size}px`, fontSize: `${Math.max(12, size / 3)}px` };
  if (size > 0) add('map-disc', text, { ...disc, color: ink, backgroundColor: color, borderColor: rim });
  if (badge) add('map-badge', '', { backgroundColor: badge });
  if (caption) add('map-caption', caption);
  return face;
}

export default function Pin({ position, label, layer = 0, size = 32, onPress, onDragEnd, ...face }) {
  const { text, caption, color, ink, rim, badge } = face;
  const [element, setElement] = useState(null);
  const interactive = Boolean(onPress || onDragEnd);
  const target = interactive ? Math.max(size, sizes.target) : size;
  const place = useMemo(() => [position.lat, position.lng], [position.lat, position.lng]);
  const icon = useMemo(
    () =>
      divIcon({
        html: drawFace({ text, caption, size, color, ink, rim, badge }),
        className: 'map-pin',
        iconSize: [target, target],
      }),
    [text, caption, size, color, ink, rim, badge, target],
  );

  useEffect(() => {
    if (!element || !label) return;
    element.setAttribute('aria-label', label);
    element.setAttribute('role', interactive ? 'button' : 'img');
  }, [element, label, interactive]);

  const press = useSteadyCallback(() => onPress?.());
  const drop = useSteadyCallback(({ target }) => onDragEnd({ ...target.getLatLng().wrap() }));
  const eventHandlers = useMemo(
    () => ({
      add: ({ target }) => setElement(target.getElement()),
      click: press,
      keydown: ({ originalEvent }) => ['Enter', ' '].includes(originalEvent.key) && press(),
      dragend: drop,
    }),
    [press, drop],
  );

  return (
    <Marker
      position={place}
      icon={icon}
      interactive={interactive}
      keyboard={interactive}
      draggable={Boolean(onDragEnd)}
      zIndexOffset={layer * LAYER_STEP}
      eventHandlers={eventHandlers}
    />
  );
}
