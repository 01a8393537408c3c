import { sql } from 'kysely';
import * as z from 'zod';
import { id, instant, text } from '#rules/schemas/fields.js';
import { readCursor, writeCursor } from './cursors.js';

const POSITIONS = { instant: z.tuple([instant, id]), text: z.tuple([text(1000), id]) };

/** One page, found by position and not by offset, so that any page costs the same. */
export async function pageOf(
  query,
  { limit, cursor },
  { table, by = 'created_at', direction = 'desc', kind = 'instant' },
) {
  const [column, idColumn] = [by, 'id'].map((name) => sql.ref(table ? `${table}.${name}` : name));
  let page = query
    .orderBy(column, direction)
    .orderBy(idColumn, direction)
    .limit(limit + 1);
  if (cursor) {
    page = page.where(
      sql`(${column}, ${idColumn})`,
      direction === 'desc' ? '<' : '>',
      sql`(${sql.join(readCursor(cursor, POSITIONS[kind]))})`,
    );
  }
  const rows = await page.execute();
  const items = rows.slice(0, limit);
  const last = rows.length > limit && items.at(-1);
  return { items, next_cursor: writeCursor(last && [last[by], last.id]) };
}
