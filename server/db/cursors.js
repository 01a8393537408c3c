import { invalid } from '../http/errors.js';

/** A position in a list as text, or null for none. */
export const writeCursor = (position) =>
  position ? Buffer.from(JSON.stringify(position)).toString('base64url') : null;

/** The position that a cursor holds, which must fit `schema`; null for no cursor. */
export function readCursor(cursor, schema) {
  try {
    return cursor ? schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString())) : null;
  } catch {
    throw invalid('cursor: This did not come from this list. Start again without one.');
  }
}
