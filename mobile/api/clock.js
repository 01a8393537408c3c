import { disk } from '../device/disk';

const KEY = 'clock-offset';
// The Date header counts whole seconds, so smaller differences are noise, and a slow reply says little.
const NOISE_MS = 2000;
const SLOWEST_USEFUL_REPLY_MS = 4000;

let offset = 0;

/** Milliseconds to add to this device's clock to get the server's. */
export const clockOffset = () => offset;

/** Now by the server's clock, in epoch milliseconds. It holds offline and across restarts. */
export const serverNow = () => Date.now() + offset;

export async function loadClockOffset() {
  offset = (await disk.get(KEY)) ?? 0;
}

export function learnServerTime(dateHeader, sentAt, repliedAt) {
  const serverTime = Date.parse(dateHeader) + 500;
  const roundTrip = repliedAt - sentAt;
  if (Number.isNaN(serverTime) || roundTrip < 0 || roundTrip > SLOWEST_USEFUL_REPLY_MS) return;
  const measured = Math.round(serverTime - (sentAt + repliedAt) / 2);
  if (Math.abs(measured - offset) < NOISE_MS + roundTrip / 2) return;
  offset = measured;
  // With a full disk the offset still holds until the app closes.
  disk.set(KEY, offset).catch(() => {});
}
