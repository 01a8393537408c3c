import * as z from 'zod';
import { id, instant, optional } from '#rules/schemas/fields.js';
import { readCursor, writeCursor } from '../../db/cursors.js';
import { route } from '../../http/route.js';
import { unfinishedEvents } from '../blocks/index.js';
import { listLots, listTypes } from '../lots/index.js';
import { getOperator } from '../operators/index.js';
import { blockChanges, owedPlates, violationChanges } from './feeds.js';

const MAX_PAGE = 2000;

const pageQuery = z.object({
  cursor: optional(z.string().max(300)),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE).default(MAX_PAGE),
});
const changePosition = z.object({ revision: z.int().min(0), id: id.optional() });
const listPosition = z.object({ issued_at: instant, id });

const feedRoute = (path, summary, { feed, position, cursorField }) =>
  route(`GET ${path}`, { who: 'officer', summary, query: pageQuery }, async ({ scope, query }) => {
    const page = await feed(scope, readCursor(query.cursor, position), query.limit);
    return { ...page, [cursorField]: writeCursor(page[cursorField]) };
  });

export const routes = [
  route(
    'GET /sync/reference',
    { who: 'officer', summary: 'The operator, lots, types and events that a phone keeps' },
    async ({ scope }) => ({
      operator: await getOperator(scope),
      lots: await listLots(scope),
      types: await listTypes(scope),
      events: await unfinishedEvents(scope),
    }),
  ),
  feedRoute('/sync/violations', 'Plates with open violations, newest first', {
    feed: owedPlates,
    position: listPosition,
    cursorField: 'next_cursor',
  }),
  feedRoute('/sync/violation-changes', 'Plates whose violations have changed', {
    feed: violationChanges,
    position: changePosition,
    cursorField: 'cursor',
  }),
  feedRoute('/sync/block-changes', 'Plates whose block entries have changed', {
    feed: blockChanges,
    position: changePosition,
    cursorField: 'cursor',
  }),
];
