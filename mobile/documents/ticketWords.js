import { formatMoney } from '@lotwarden/rules/money.js';
import { formatDateTime } from '@lotwarden/rules/time.js';
import { vehicleName } from '../utils/vehicleName';

/** What a ticket says, alike on the screen and on paper. Internal notes and the officer's name are no part of it. */
export function ticketWords(ticket, operator) {
  const { number, no_plate, late_fee_cents } = ticket;
  const when = (instant) => formatDateTime(instant, operator.timezone);
  const lines = [
    ['Plate', vehicleName(ticket)],
    ['Vehicle', [ticket.color, ticket.make].filter(Boolean).join(' ')],
    ['Violation', `${ticket.type_label} (${ticket.type_code})`],
    ['Lot', ticket.lot_name],
    ['Issued', when(ticket.issued_at)],
    ['Fine', formatMoney(ticket.fine_cents)],
    ['Pay by', when(ticket.due_at)],
    ['Late fee', late_fee_cents > 0 ? `${formatMoney(late_fee_cents)} more after that` : 'None'],
  ];
  return {
    operator: operator.name,
    number,
    lines: lines.filter(([, value]) => value),
    portal: operator.portal_url,
    link: `${operator.portal_url}?number=${encodeURIComponent(number)}`,
    toEnter: [['Number', number], no_plate ? ['Code', ticket.find_code] : ['Plate', ticket.plate]],
  };
}
