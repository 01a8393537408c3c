export const MAX_PLATE_LENGTH = 12;

// White space, dashes of every kind, and what a paste or an emoji keyboard adds unseen.
const IGNORED = /[\s\u0085\p{Pd}\u2043\u2212\p{Cf}\p{Variation_Selector}]/gu;
const UNPRINTABLE = /[\p{Cc}\p{Cs}\uFFFD]/u;
const CLEAN = /^[A-Z0-9]*$/;

/** The form in which a plate is stored and matched. Symbols, non-Latin letters and leading zeros stay. */
export const normalizePlate = (text) =>
  CLEAN.test(text) ? text : text.normalize('NFKC').toUpperCase().replace(IGNORED, '').normalize('NFKC');

/** Whether a normalized plate can be stored. */
export const isValidPlate = (plate) =>
  plate !== '' && [...plate].length <= MAX_PLATE_LENGTH && !UNPRINTABLE.test(plate);
