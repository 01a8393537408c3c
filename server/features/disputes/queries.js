import { pageOf } from '../../db/paging.js';
import { readViolation } from '../violations/index.js';

function present({ attachment_paths, ...dispute }) {
  const attachments = attachment_paths.map((_, index) => ({ url: `/disputes/${dispute.id}/attachments/${index}` }));
  return { ...dispute, attachments };
}

export async function listDisputes(scope, { status, order, ...page }) {
  const disputes = scope
    .selectFrom('disputes')
    .innerJoin('violations', 'violations.id', 'disputes.violation_id')
    .selectAll('disputes')
    .select(['violations.number', 'violations.plate', 'violations.state', 'violations.no_plate'])
    .$if(Boolean(status), (query) => query.where('disputes.status', '=', status));
  const direction = order === 'oldest' ? 'asc' : 'desc';
  const { items, next_cursor } = await pageOf(disputes, page, { table: 'disputes', by: 'created_at', direction });
  return {
    items: items.map(({ number, plate, state, no_plate, ...dispute }) => ({
      ...present(dispute),
      violation: { number, plate, state, no_plate },
    })),
    next_cursor,
  };
}

export async function readDispute(scope, id) {
  const dispute = await scope.find('disputes', id, 'dispute');
  const [violation, reviewer, mail] = await Promise.all([
    readViolation(scope, dispute.violation_id),
    dispute.reviewer_id && scope.find('users', dispute.reviewer_id, 'reviewer'),
    scope.selectFrom('mails').select(['id', 'status', 'last_error']).where('dispute_id', '=', id).executeTakeFirst(),
  ]);
  return { ...present(dispute), violation, reviewer_name: reviewer?.full_name ?? null, mail: mail ?? null };
}
