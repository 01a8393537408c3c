import { positionOf } from '../../device/positions';

/**
 * The device's locations as fixes stamped by the server's clock, which is `offset` ahead of the device's.
 * Android may stamp a fix with satellite time, which is right already however wrong the phone's clock is. The newest
 * fix was made a moment ago, so it shows which of the two clocks was used.
 */
export function fixesOf(locations, offset, now) {
  const stamped = locations.filter(({ timestamp }) => Number.isFinite(timestamp));
  const newest = Math.max(...stamped.map(({ timestamp }) => timestamp));
  const correction = Math.abs(newest + offset - now) <= Math.abs(newest - now) ? offset : 0;
  return stamped.map((location) => ({
    ...positionOf(location),
    recorded_at: new Date(location.timestamp + correction).toISOString(),
    mocked: location.mocked,
  }));
}
