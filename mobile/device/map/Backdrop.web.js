import { GridLayer } from 'leaflet';
import { useEffect } from 'react';
import { TileLayer, useMap } from 'react-leaflet';

// Leaflet throws on any other placeholder, which would take the whole screen down with the tiles.
const isTemplate = (url) => !/[{}]/.test(url.replace(/\{(s|r|x|-?y|z)\}/g, ''));

/** A quiet grid that moves with the map. It lies under the tiles too, so it shows wherever they fail to load. */
export default function Backdrop({ tileUrl }) {
  const map = useMap();

  useEffect(() => {
    const grid = new GridLayer({ className: 'map-grid', tileSize: 512, zIndex: 0 }).addTo(map);
    return () => void grid.remove();
  }, [map]);

  if (!tileUrl || !isTemplate(tileUrl)) return null;
  return <TileLayer url={tileUrl} maxNativeZoom={19} maxZoom={21} referrerPolicy="origin" />;
}
