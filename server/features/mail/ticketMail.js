import { amountDue } from '#rules/amounts.js';
import { formatMoney } from '#rules/money.js';
import { formatDateTime } from '#rules/time.js';
import { getOperator } from '../operators/index.js';
import { queueMail } from './index.js';

const STANDINGS = {
  open: (violation, now, timezone) =>
    `Amount due: ${formatMoney(amountDue(violation, now))}, by ${formatDateTime(violation.due_at, timezone)}.`,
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
    `See the ticket:\n${scope.context.baseUrl()}/p/${operator.portal_slug}?number=${violation.number}`,
    operator.name,
  ];
  await queueMail(scope, { ...mail, text: text.filter(Boolean).join('\n\n') });
}
