import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { MapContainer } from 'react-leaflet';
import { colors, fonts, shadows } from '../../theme';
import Backdrop from './Backdrop.web';
import './map.css';
import { FIT_MARGIN, viewOf } from './view';

export const canDrawMap = () => true;

/** Leaflet, over the operator's tiles or a plain grid. */
export default function MapSurface({ ref, label, insets, inPage, tileUrl, children, ...handlers }) {
  const { onReady, onPress, onViewChange } = handlers;
  const [map, setMap] = useState(null);

  useImperativeHandle(ref, () => ({
    show: (corners, animate) =>
      map.fitBounds(corners, {
        animate,
        paddingTopLeft: [FIT_MARGIN, FIT_MARGIN + insets.top],
        paddingBottomRight: [FIT_MARGIN, FIT_MARGIN + insets.bottom],
      }),
    zoomBy: (steps) => map.setZoom(map.getZoom() + steps),
  }));

  const handleClick = useEffectEvent(({ latlng }) => onPress?.({ ...latlng.wrap() }));

  const handleMove = useEffectEvent(() => {
    const [bounds, size] = [map.getBounds(), map.getSize()];
    onViewChange(viewOf(map.getCenter(), bounds.getEast() - bounds.getWest(), { width: size.x, height: size.y }));
  });

  // A screen behind another has no size, and its map must keep the view that it had.
  const handleResize = useEffectEvent(([{ contentRect }]) => {
    if (contentRect.width === 0 || contentRect.height === 0) return;
    map.invalidateSize({ animate: false });
    handleMove();
    onReady();
  });

  useEffect(() => {
    if (!map) return undefined;
    const events = { click: (event) => handleClick(event), moveend: () => handleMove() };
    const observer = new ResizeObserver((entries) => handleResize(entries));
    map.on(events);
    observer.observe(map.getContainer());
    return () => {
      map.off(events);
      observer.disconnect();
    };
  }, [map]);

  useEffect(() => {
    map?.getContainer().setAttribute('role', 'region');
    map?.getContainer().setAttribute('aria-label', label);
  }, [map, label]);

  return (
    <MapContainer
      ref={setMap}
      style={style}
      center={[39, -98]}
      zoom={4}
      minZoom={2}
      maxZoom={21}
      zoomSnap={0.25}
      attributionControl={false}
      fadeAnimation={false}
      scrollWheelZoom={!inPage}
      trackResize={false}
      zoomControl={false}
    >
      <Backdrop tileUrl={tileUrl} />
      {children}
    </MapContainer>
  );
}

const style = {
  position: 'absolute',
  inset: 0,
  zIndex: 0,
  background: colors.strip,
  '--grid': colors.wash8,
  '--focus': colors.brand,
  '--text': colors.text,
  '--font': fonts.body,
  '--shadow': shadows.soft.boxShadow,
};
