export const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
export const toPosition = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });

/** A GeoJSON Polygon or MultiPolygon as a list of polygons, each a list of rings of `{lat, lng}`. */
export function polygonsOf(geometry) {
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return polygons.map((rings) => rings.map((ring) => ring.map(([lng, lat]) => ({ lat, lng }))));
}

/** The corners of a GeoJSON shape, for fitting a map to it. */
export const cornersOf = (geometry) => (geometry ? polygonsOf(geometry).flat(2) : []);
