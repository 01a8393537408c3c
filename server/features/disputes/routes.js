import * as z from 'zod';
import { reviewRequest } from '#rules/schemas/disputes.js';
import { oneOf, paging } from '#rules/schemas/fields.js';
import { notFound } from '../../http/errors.js';
import { sendImage } from '../../http/images.js';
import { route } from '../../http/route.js';
import { listDisputes, readDispute } from './queries.js';
import { reviewDispute } from './review.js';

const listQuery = z.object({
  ...paging,
  status: oneOf(['open', 'upheld', 'dismissed']).optional(),
  order: oneOf(['oldest', 'newest']).default('oldest'),
});

export const routes = [
  route(
    'GET /disputes',
    { who: 'manager', summary: 'List disputes, oldest first', query: listQuery },
    ({ scope, query }) => listDisputes(scope, query),
  ),

  route('GET /disputes/:id', { who: 'manager', summary: 'Read a dispute with its violation' }, ({ scope, params }) =>
    readDispute(scope, params.id),
  ),

  route(
    'GET /disputes/:id/attachments/:index',
    { who: 'manager', summary: "Load one of the driver's images" },
    async ({ scope, context, params, res }) => {
      const { attachment_paths } = await scope.find('disputes', params.id, 'dispute');
      const key = attachment_paths[Number(params.index)];
      if (!key) throw notFound('image');
      await sendImage(context, res, key);
    },
  ),

  route(
    'POST /disputes/:id/review',
    { who: 'manager', summary: 'Uphold or dismiss a dispute, and mail the driver', body: reviewRequest },
    async ({ scope, params, body }) => {
      await reviewDispute(scope, params.id, body);
      return readDispute(scope, params.id);
    },
  ),
];
