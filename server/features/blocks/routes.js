import * as z from 'zod';
import { blockEntryRequest, eventRequest } from '#rules/schemas/blocks.js';
import { paging } from '#rules/schemas/fields.js';
import { plateListQuery } from '#rules/schemas/lookups.js';
import { created, route } from '../../http/route.js';
import { addBlockEntries, listBlockEntries, removeBlockEntry } from './entries.js';
import { addEvent, listEvents, removeEvent } from './events.js';

export const routes = [
  route(
    'GET /block-entries',
    { who: 'officer', summary: 'List the block list, newest first', query: plateListQuery },
    ({ scope, query }) => listBlockEntries(scope, query),
  ),
  route(
    'POST /block-entries',
    { who: 'manager', summary: 'Block a plate', body: blockEntryRequest },
    async ({ scope, body }) => created((await addBlockEntries(scope, [body]))[0]),
  ),
  route(
    'DELETE /block-entries/:id',
    { who: 'manager', summary: 'Take an entry off the block list' },
    ({ scope, params }) => removeBlockEntry(scope, params.id),
  ),
  route(
    'GET /events',
    { who: 'officer', summary: 'List events, latest start first', query: z.object(paging) },
    ({ scope, query }) => listEvents(scope, query),
  ),
  route(
    'POST /events',
    { who: 'manager', summary: 'Stop citing in a lot during an event', body: eventRequest },
    async ({ scope, body }) => created(await addEvent(scope, body)),
  ),
  route('DELETE /events/:id', { who: 'manager', summary: 'Remove an event' }, ({ scope, params }) =>
    removeEvent(scope, params.id),
  ),
];
