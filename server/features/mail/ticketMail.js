import { amountDue, lateFeeDue } from '#rules/amounts.js';
import { formatMoney } from '#rules/money.js';
import { formatMoment } from '#rules/time.js';
import { getOperator } from '../operators/index.js';
import { queueMail } from './index.js';

function describeOpen(violation, now, timezone) {
  const amount = `Amount due: ${formatMoney(amountDue(violation, now))}.`;
  const due = formatMoment(violation.due_at, timezone);
  if (now > Date.parse(violation.due_at)) return `${amount} Payment was due by ${due}.`;
  const fee = violation.late_fee_cents - lateFeeDue(violation, now);
  return `${amount} Pay by ${due}${fee > 0 ? ` to avoid a ${formatMoney(fee)} late fee` : ''}.`;
}

const STANDINGS = {
  open: describeOpen,
  disputed: () => 'Your dispute is still under review. We will email you the decision.',
  paid: () => 'The ticket is paid. You have nothing more to pay.',
  dismissed: () => 'The ticket is cancelled. You have nothing to pay.',
  void: () => 'The ticket is cancelled. You have nothing to pay.',
};

/** Mails a driver the `paragraphs(operator)`, then where the ticket now stands and how to see it. */
export async function queueTicketMail(scope, violation, { paragraphs, isOverpaid, ...mail }) {
  const operator = await getOperator(scope);
  const text = [
    ...paragraphs(operator),
    STANDINGS[violation.status](violation, scope.now(), operator.timezone),
    isOverpaid && `You have paid more than you owe. Contact ${operator.name} about a refund.`,
    `${violation.status === 'open' ? 'See and pay' : 'See'} the ticket:\n${scope.context.baseUrl()}/p/${operator.portal_slug}?number=${violation.number}`,
    operator.name,
  ];
  await queueMail(scope, { ...mail, text: text.filter(Boolean).join('\n\n') });
}
