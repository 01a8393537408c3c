import { isUsableFix } from '@lotwarden/rules/tracking/pings.js';

export const POSITION_DEADLINE_MS = 5000;
export const POSITION_MAX_AGE_MS = 10_000;

/** A location as expo-location and browsers give it, in the API's shape. */
export const positionOf = ({ coords }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracy_m: coords.accuracy,
});

export function usablePosition(location) {
  const position = location && positionOf(location);
  return isUsableFix(position) ? position : null;
}
