const NUMBER = String.raw`([+-]?\d+(?:\.\d+)?)`;
const CORNER = new RegExp(String.raw`^\(?\s*${NUMBER}°?\s*([NS])?[\s,;]+${NUMBER}°?\s*([EW])?\s*\)?[,;]?$`, 'i');

const isSamePoint = (a, b) => a[0] === b[0] && a[1] === b[1];
const isOnEarth = (point) =>
  Array.isArray(point) &&
  [180, 90].every((limit, axis) => typeof point[axis] === 'number' && Math.abs(point[axis]) <= limit);

/** A GeoJSON ring repeats its first point at the end. A list of corners does not. */
const opened = (ring) => (ring.length > 1 && isSamePoint(ring[0], ring.at(-1)) ? ring.slice(0, -1) : ring);
const closed = (points) => [...opened(points), ...points.slice(0, 1)];

/** The corners of a boundary's outer edge, as `{lat, lng}`. */
export const outerCorners = (boundary) => opened(boundary?.coordinates[0] ?? []).map(([lng, lat]) => ({ lat, lng }));

/** The boundary with another outer edge and the same holes, or null once no corner is left. */
export function withCorners(boundary, corners) {
  if (corners.length === 0) return null;
  const points = corners.map(({ lat, lng }) => [Number(lng.toFixed(7)), Number(lat.toFixed(7))]);
  return { type: 'Polygon', coordinates: [[...points, points[0]], ...(boundary?.coordinates.slice(1) ?? [])] };
}

function polygonsIn(geojson) {
  const { type, coordinates, geometry, features, geometries } = geojson ?? {};
  if (type === 'Polygon') return [coordinates];
  if (type === 'MultiPolygon') return [coordinates].flat();
  return [geometry, features, geometries].flat().filter(Boolean).flatMap(polygonsIn);
}

function fromGeoJson(text) {
  let polygons;
  try {
    polygons = polygonsIn(JSON.parse(text));
  } catch {
    return { problem: 'This is not complete GeoJSON. Copy all of it, from the first { to the last }.' };
  }
  if (polygons.length !== 1) {
    return { problem: `A lot is one polygon, and this GeoJSON holds ${polygons.length || 'none'}.` };
  }
  const [rings] = polygons;
  const isRing = (ring) => Array.isArray(ring) && ring.length > 0 && ring.every(isOnEarth);
  if (!Array.isArray(rings) || rings.length === 0 || !rings.every(isRing)) {
    return { problem: 'GeoJSON points must be [longitude, latitude] in degrees (WGS 84).' };
  }
  const coordinates = rings.map((ring) => closed(ring.map(([lng, lat]) => [lng, lat])));
  return { boundary: { type: 'Polygon', coordinates } };
}

function fromLines(text) {
  const points = [];
  for (const [index, line] of text.replaceAll('−', '-').split('\n').entries()) {
    if (!line.trim()) continue;
    const [, lat, south, lng, west] = CORNER.exec(line.trim()) ?? [];
    const signed = (degrees, side) => (/[SW]/i.test(side ?? '') ? -Math.abs(degrees) : Number(degrees));
    const point = [signed(lng, west), signed(lat, south)];
    if (!isOnEarth(point))
      return { problem: `Line ${index + 1} must be a latitude, then a longitude: 38.5816, -121.4944` };
    points.push(point);
  }
  if (points.length === 0) return { problem: 'Type the corners, or paste GeoJSON.' };
  return { boundary: { type: 'Polygon', coordinates: [closed(points)] } };
}

/** Reads typed corners, one "latitude, longitude" a line, or pasted GeoJSON. Gives `{boundary}` or `{problem}`. */
export const readBoundary = (text) => (text.trimStart().startsWith('{') ? fromGeoJson(text) : fromLines(text));

/** The text that `readBoundary` reads back. Only GeoJSON can hold holes. */
export function writeBoundary(boundary) {
  if (boundary?.coordinates.length > 1) return JSON.stringify(boundary);
  return outerCorners(boundary)
    .map(({ lat, lng }) => `${lat.toFixed(7)}, ${lng.toFixed(7)}`.replace(/\.?0+(?=,|$)/g, ''))
    .join('\n');
}
