import { formatMoney } from '@lotwarden/rules/money.js';
import { formatMoment } from '@lotwarden/rules/time.js';
import Notice from './Notice.jsx';

const NOTHING_OWED = 'You have nothing to pay.';

function describeOpen(ticket, timezone) {
  const due = formatMoment(ticket.due_at, timezone);
  const title = ticket.paid_cents > 0 ? 'Partly paid' : 'Unpaid';
  if (ticket.is_overdue) return ['alert', `${title} and overdue`, `Payment was due by ${due}.`];
  const fee = ticket.late_fee_ahead_cents;
  return ['alert', title, `Pay by ${due}${fee > 0 ? ` to avoid a ${formatMoney(fee)} late fee` : ''}.`];
}

function describeDisputed(ticket) {
  const fee = ticket.late_fee_ahead_cents > 0 ? ' No late fee is added while you wait.' : '';
  return ['waiting', 'Under review', `We have your dispute and will email you the decision. Don't pay for now.${fee}`];
}

const DESCRIPTIONS = {
  open: describeOpen,
  disputed: describeDisputed,
  paid: () => ['good', 'Paid', 'This ticket is settled. You have nothing more to pay.'],
  dismissed: () => ['good', 'Dismissed', `Your dispute was accepted and the ticket is cancelled. ${NOTHING_OWED}`],
  void: () => ['good', 'Cancelled', `This ticket was made void. ${NOTHING_OWED}`],
};

/** The ticket's status in plain words, with what to do about it. */
export default function Standing({ ticket, timezone }) {
  const [tone, title, text] = DESCRIPTIONS[ticket.status](ticket, timezone);
  return (
    <Notice tone={tone} title={title} role="status">
      {text}
    </Notice>
  );
}
