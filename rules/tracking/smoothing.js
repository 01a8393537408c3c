/** No phone is really better than this, whatever it claims. */
const BEST_ACCURACY_M = 4;
/** Fixes under open sky are already smoothed by the receiver. */
const OPEN_SKY_M = 10;
/** A poorer fix is blended with those this long before and after it, for each metre that it is poorer. */
const REACH_MS_PER_METRE = 1500;
const MOST_NEIGHBOURS = 24;

export const errorOf = (point) => Math.max(BEST_ACCURACY_M, point.accuracy);

/** The mean place and time of the points from `first` to `last`. Accurate ones count most. */
export function meanOf(points, first, last, weightOf = () => 1) {
  const since = points[first].time;
  let [x, y, elapsed, total] = [0, 0, 0, 0];
  for (let index = first; index <= last; index += 1) {
    const point = points[index];
    const weight = weightOf(point) / errorOf(point) ** 2;
    x += weight * point.x;
    y += weight * point.y;
    elapsed += weight * (point.time - since);
    total += weight;
  }
  return { x: x / total, y: y / total, time: since + elapsed / total };
}

function blended(point, index, points) {
  const reach = (point.accuracy - OPEN_SKY_M) * REACH_MS_PER_METRE;
  if (reach <= 0) return point;
  const nearness = (other) => Math.max(0, 1 - Math.abs(other.time - point.time) / reach);
  const last = Math.min(points.length - 1, index + MOST_NEIGHBOURS);
  const { x, y } = meanOf(points, Math.max(0, index - MOST_NEIGHBOURS), last, nearness);
  return { x, y, time: point.time, accuracy: point.accuracy };
}

/** Pulls poor fixes towards their neighbours in time. Good fixes stay where they are. */
export const smooth = (points) => points.map(blended);
