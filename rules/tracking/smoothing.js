/** No phone is really better than this, whatever it claims. */
const BEST_ACCURACY_M = 4;
/** A fix is blended with those this many seconds either side for each metre that it is worse than the best. */
const SECONDS_PER_METRE = 1;
const MOST_NEIGHBOURS = 12;

export const errorOf = (point) => Math.max(BEST_ACCURACY_M, point.accuracy);

function blended(points, index) {
  const point = points[index];
  const reach = (errorOf(point) - BEST_ACCURACY_M) * SECONDS_PER_METRE * 1000;
  if (reach === 0) return point;
  const sum = { x: 0, y: 0, weight: 0 };
  const end = Math.min(points.length - 1, index + MOST_NEIGHBOURS);
  for (let other = Math.max(0, index - MOST_NEIGHBOURS); other <= end; other += 1) {
    const neighbour = points[other];
    const weight = Math.max(0, 1 - Math.abs(neighbour.time - point.time) / reach) / errorOf(neighbour) ** 2;
    sum.x += weight * neighbour.x;
    sum.y += weight * neighbour.y;
    sum.weight += weight;
  }
  return { x: sum.x / sum.weight, y: sum.y / sum.weight, time: point.time, accuracy: point.accuracy };
}

/** Pulls poor fixes towards their neighbours in time, the accurate ones most. Good fixes stay where they are. */
export const smooth = (points) => points.map((_, index) => blended(points, index));
