import * as z from 'zod';
import { oneOf, paging } from '#rules/schemas/fields.js';
import { pageOf } from '../../db/paging.js';
import { notFound, refused } from '../../http/errors.js';
import { route } from '../../http/route.js';
import { afresh } from './index.js';

// Without the text, which may hold a sign-in link.
const SUMMARY = ['id', 'kind', 'recipient', 'subject', 'status', 'attempts', 'last_error', 'created_at'];
const UNSENT = ['queued', 'failed'];
const NEWEST_FIRST = { table: 'mails', by: 'created_at', direction: 'desc' };

export const routes = [
  route(
    'GET /mail',
    {
      who: 'manager',
      summary: 'List mail that is waiting or has failed',
      query: z.object({ ...paging, status: oneOf(UNSENT).optional() }),
    },
    async ({ scope, context, query }) => {
      const statuses = query.status ? [query.status] : UNSENT;
      const unsent = scope.selectFrom('mails').select(SUMMARY).where('status', 'in', statuses);
      const can_read_outbox = context.mail.isOutbox && scope.user.role === 'admin';
      return { ...(await pageOf(unsent, query, NEWEST_FIRST)), can_read_outbox };
    },
  ),

  route(
    'GET /mail/outbox',
    { who: 'admin', summary: 'Read the local outbox of a server without SMTP', query: z.object(paging) },
    ({ scope, context, query }) => {
      if (!context.mail.isOutbox) throw notFound('outbox');
      return pageOf(scope.selectFrom('mails').select([...SUMMARY, 'text']), query, NEWEST_FIRST);
    },
  ),

  route('POST /mail/:id/resend', { who: 'manager', summary: 'Send a failed mail again' }, async ({ scope, params }) => {
    const { id } = await scope.find('mails', params.id, 'mail');
    const queued = await scope
      .updateTable('mails')
      .set(afresh(scope.now()))
      .where('id', '=', id)
      .where('status', '=', 'failed')
      .returning(SUMMARY)
      .executeTakeFirst();
    if (!queued) throw refused('invalid_status', 'This mail has not failed. It is sent, or is being sent.');
    return queued;
  }),
];
