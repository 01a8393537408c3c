const METRES_PER_DEGREE = 111_195;

const wrapLongitude = (degrees) => degrees - 360 * Math.round(degrees / 360);
const metresPerDegreeEast = (lat) => METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

/** A flat map in metres east (x) and north (y) of `origin`. Within a city it is off by under 0.5%. */
export function planeAt(origin) {
  const east = metresPerDegreeEast(origin.lat);
  return {
    toPoint: ({ lat, lng }) => ({
      x: wrapLongitude(lng - origin.lng) * east,
      y: (lat - origin.lat) * METRES_PER_DEGREE,
    }),
    toPosition: ({ x, y }) => ({ lat: origin.lat + y / METRES_PER_DEGREE, lng: wrapLongitude(origin.lng + x / east) }),
  };
}

/** Metres between two points of a plane. */
export const gapBetween = (a, b) => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

/** Metres a second between two timed points of a plane. */
export const speedBetween = (a, b) => (gapBetween(a, b) * 1000) / (b.time - a.time);

/** Metres between two positions on the globe. */
export function metresBetween(a, b) {
  const east = wrapLongitude(a.lng - b.lng) * metresPerDegreeEast((a.lat + b.lat) / 2);
  return Math.sqrt(east ** 2 + ((a.lat - b.lat) * METRES_PER_DEGREE) ** 2);
}

export const pointBetween = (a, b, share) => ({ x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share });

export function gapToSegment(point, a, b) {
  const squaredLength = (b.x - a.x) ** 2 + (b.y - a.y) ** 2;
  const share = squaredLength && ((point.x - a.x) * (b.x - a.x) + (point.y - a.y) * (b.y - a.y)) / squaredLength;
  return gapBetween(point, pointBetween(a, b, Math.min(1, Math.max(0, share))));
}
