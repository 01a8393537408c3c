import { pipeline } from 'node:stream/promises';
import * as z from 'zod';
import { id, instant, line, list, oneOf, optional, paging, plate, state } from '#rules/schemas/fields.js';
import { clearFlagsRequest, issueRequest, voidRequest } from '#rules/schemas/violations.js';
import { FLAGS, STATUSES } from '#rules/statuses.js';
import { sendImage } from '../../http/images.js';
import { reply, route } from '../../http/route.js';
import { clearFlags, voidViolation } from './changes.js';
import { exportViolations } from './export.js';
import { issueViolation } from './issue.js';
import { checkFilters, listViolations } from './list.js';
import { addPhoto, presentPhoto } from './photos.js';
import { readViolation } from './records.js';

const filters = z.object({
  plate: optional(plate),
  state: optional(state),
  status: optional(oneOf(STATUSES)),
  lot_id: optional(id),
  officer_id: optional(id),
  shift_id: optional(id),
  number: optional(line(60)),
  q: optional(line(60)),
  flag: optional(oneOf([...FLAGS, 'any'])),
  from: optional(instant),
  to: optional(instant),
});

const flagReview = clearFlagsRequest.extend({ flags: list(oneOf(FLAGS), FLAGS.length).optional() });

export const routes = [
  route(
    'POST /violations',
    { who: 'officer', summary: 'Issue a violation, once for each client_uuid', body: issueRequest },
    async ({ scope, body }) => {
      const { id, isNew } = await issueViolation(scope, body);
      return reply(isNew ? 201 : 200, await readViolation(scope, id));
    },
  ),
  route(
    'GET /violations',
    { who: 'officer', summary: 'Violations, newest first', query: filters.extend(paging) },
    async ({ scope, query }) => {
      await checkFilters(scope, query);
      return listViolations(scope, query);
    },
  ),
  route(
    'GET /violations/export',
    { who: 'manager', summary: 'The filtered list as CSV', query: filters },
    async ({ scope, query, res }) => {
      await checkFilters(scope, query);
      await pipeline(exportViolations(scope, query), res.attachment('violations.csv').set('cache-control', 'no-store'));
    },
  ),
  route(
    'GET /violations/:id',
    { who: 'officer', summary: 'One violation with its photos, payments and history' },
    ({ scope, params }) => readViolation(scope, params.id),
  ),
  route(
    'POST /violations/:id/photos',
    {
      who: 'officer',
      summary: 'Add a photo',
      images: { field: 'photo', max: 1 },
      body: z.object({ taken_at: optional(instant) }),
    },
    async ({ scope, params, images, body }) => {
      const { photo, isNew } = await addPhoto(scope, params.id, images[0], body.taken_at);
      return reply(isNew ? 201 : 200, presentPhoto(photo));
    },
  ),
  route('GET /photos/:id', { who: 'officer', summary: "A violation's photo" }, async ({ scope, params, res }) =>
    sendImage(scope.context, res, (await scope.find('photos', params.id, 'photo')).storage_path),
  ),
  route(
    'POST /violations/:id/void',
    { who: 'manager', summary: 'Void an open violation', body: voidRequest },
    async ({ scope, params, body }) => {
      await voidViolation(scope, params.id, body.reason);
      return readViolation(scope, params.id);
    },
  ),
  route(
    'POST /violations/:id/clear-flags',
    { who: 'manager', summary: 'Clear the flags named, or all, with a note', body: flagReview },
    async ({ scope, params, body }) => {
      await clearFlags(scope, params.id, body);
      return readViolation(scope, params.id);
    },
  ),
];
