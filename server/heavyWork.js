import pLimit from 'p-limit';

/**
 * Hashing a password or converting a photo takes tens of megabytes and one of Node's four I/O threads. Two at a time
 * bound the server's memory at the start of a shift, and leave threads for files and compression.
 */
export const heavyWork = pLimit(2);
