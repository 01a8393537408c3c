import { formatMoney } from '@lotwarden/rules/money.js';
import Facts from './Facts.jsx';

const optional = (cents, sign = '') => cents > 0 && sign + formatMoney(cents);

export default function Bill({ ticket }) {
  const rows = [
    ['Fine', formatMoney(ticket.fine_cents)],
    ['Late fee', optional(ticket.late_fee_charged_cents)],
    ['Cancelled', optional(ticket.cancelled_cents, '−')],
    ['Paid', optional(ticket.paid_cents, '−')],
    ['Amount due', formatMoney(ticket.amount_due_cents)],
  ];
  return <Facts rows={rows} hasTotal />;
}
