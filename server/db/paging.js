import { sql } from 'kysely';
import * as z from 'zod';
import { id, instant, text } from '#rules/schemas/fields.js';
import { readCursor, writeCursor } from './cursors.js';

const POSITIONS = { instant: z.tuple([instant, id]), text: z.tuple([text(1000), id]) };

/**
 * One page, found by position and not by offset, so that any page costs the same. A list that is newest first may give
 * `before`, an instant that all its items precede.
 */
export async function pageOf(
  query,
  { limit, cursor },
  { table, by = 'created_at', direction = 'desc', kind = 'instant', before },
) {
  const [column, idColumn] = [by, 'id'].map((name) => sql.ref(table ? `${table}.${name}` : name));
  let page = query
    .orderBy(column, direction)
    .orderBy(idColumn, direction)
    .limit(limit + 1);
  const position = readCursor(cursor, POSITIONS[kind]);
  // Only the nearer bound is given: with both, SQLite starts every page at `before` and reads on to the position.
  if (before && !(position?.[0] < before)) page = page.where(column, '<', before);
  else if (position) {
    page = page.where(sql`(${column}, ${idColumn})`, direction === 'desc' ? '<' : '>', sql`(${sql.join(position)})`);
  }
  const rows = await page.execute();
  const items = rows.slice(0, limit);
  const last = rows.length > limit && items.at(-1);
  return { items, next_cursor: writeCursor(last && [last[by], last.id]) };
}
