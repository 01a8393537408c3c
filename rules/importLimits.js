export const CSV_MAX_BYTES = 20 * 2 ** 20;
