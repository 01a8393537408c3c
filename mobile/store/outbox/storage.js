import { disk } from '../../device/disk';

// Each entry has a key of its own, so adding one never rewrites the rest and two tabs never overwrite each other.
const prefixOf = (userId) => `outbox/${userId}/`;
const keyOf = (entry) => `${prefixOf(entry.user_id)}${entry.id}`;

export const isOutboxKey = (userId, key) => key.startsWith(prefixOf(userId));

export async function readEntries(userId) {
  const entries = await disk.valuesUnder(prefixOf(userId));
  return entries.sort((a, b) => a.sequence - b.sequence);
}

export const writeEntry = (entry) => disk.set(keyOf(entry), entry);

export const removeEntries = (entries) => disk.remove(entries.map(keyOf));
