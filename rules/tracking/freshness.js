const GREEN_UNDER_MS = 2 * 60_000;
const GREY_OVER_MS = 10 * 60_000;

/** A marker's colour, by the age of the officer's newest position. */
export function freshnessOf(position, now) {
  if (!position) return 'none';
  const age = now - Date.parse(position.recorded_at);
  if (age < GREEN_UNDER_MS) return 'green';
  return age > GREY_OVER_MS ? 'grey' : 'amber';
}
