import { normalizePlate } from './plates.js';

export const formatNumber = (year, sequence) =>
  `V-${String(year % 100).padStart(2, '0')}-${String(sequence).padStart(6, '0')}`;

/** A permanent or temporary number as it is stored, however it was cased, spaced or dashed; null if it is neither. */
export function normalizeNumber(text) {
  const bare = normalizePlate(text);
  if (/^V\d{8,20}$/.test(bare)) return `V-${bare.slice(1, 3)}-${bare.slice(3)}`;
  return /^T[A-Z0-9]{1,32}$/.test(bare) ? `T-${bare.slice(1)}` : null;
}

// No look-alikes and no vowels, so a code is easy to copy and spells no word.
const CODE_ALPHABET = '34679CDFGHJKMNPQRTVWXY';

/** A code to print on a ticket, one character for each random byte. */
export const codeFromBytes = (bytes) =>
  Array.from(bytes, (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length]).join('');

export const FIND_CODE_LENGTH = 8;
