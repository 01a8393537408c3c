import { amountDue, termsOnUphold } from '#rules/amounts.js';
import { toInstant } from '#rules/time.js';
import { refused } from '../../http/errors.js';
import { queueTicketMail } from '../mail/ticketMail.js';
import { termsOnceCovered } from '../payments/settlement.js';
import { changeViolation } from '../violations/index.js';

const DECISIONS = {
  upheld: {
    outcome: 'the ticket stands',
    change: (violation, now) => ({
      set:
        amountDue(violation, now) === 0
          ? { status: 'paid', ...termsOnceCovered(violation, now) }
          : { status: 'open', ...termsOnUphold(violation, now) },
      raise: [],
    }),
  },
  dismissed: {
    outcome: 'the ticket is dismissed',
    change: (violation) => ({
      set: { status: 'dismissed' },
      raise: violation.paid_cents > 0 ? ['refund_due'] : [],
      drop: ['underpaid'],
    }),
  },
};

/** Stores the decision, its effect on the violation and the driver's mail together. */
export async function reviewDispute(outer, id, { decision, note }) {
  const dispute = await outer.find('disputes', id, 'dispute');
  await changeViolation(outer, dispute.violation_id, async (violation, scope) => {
    const now = scope.now();
    const reviewed = await scope
      .updateTable('disputes')
      .set({ status: decision, review_note: note, reviewer_id: scope.user.id, reviewed_at: toInstant(now) })
      .where('id', '=', dispute.id)
      .where('status', '=', 'open')
      .returning('id')
      .executeTakeFirst();
    if (!reviewed) throw refused('invalid_status', 'This dispute has already been reviewed.');

    const { outcome } = DECISIONS[decision];
    const change = DECISIONS[decision].change(violation, now);
    await queueTicketMail(
      scope,
      { ...violation, ...change.set },
      {
        kind: 'decision',
        dispute_id: dispute.id,
        to: dispute.email,
        subject: `Your dispute of ${violation.number}: ${outcome}`,
        isOverpaid: change.raise.includes('refund_due'),
        paragraphs: () => [
          `We have reviewed your dispute of parking ticket ${violation.number}: ${outcome}.`,
          `The reviewer's note:\n${note}`,
        ],
      },
    );
    return { ...change, action: decision, note };
  });
}
