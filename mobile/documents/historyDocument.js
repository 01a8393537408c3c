import { formatMoney } from '@lotwarden/rules/money.js';
import { formatDateTime } from '@lotwarden/rules/time.js';
import { countOf } from '../utils/format';
import { STATUS_LOOKS } from '../utils/statusLooks';
import { vehicleName } from '../utils/vehicleName';
import { html, printable } from './html';

export const INCOMPLETE = 'Offline, so this history may be incomplete. It holds only what this device knows.';

// On a roll, each violation's cells stack.
const STYLE = `
  @page { @bottom-right { content: counter(page) ' of ' counter(pages); font: 8pt Helvetica, Arial, sans-serif; } }
  body { font-size: 10pt; }
  h1 { font-size: 1.6em; }
  table { margin-top: 1em; }
  th { border-bottom: 1.5pt solid; }
  tbody tr { border-bottom: 0.5pt solid; }
  th, td { padding-right: 0.6em; }
  th, .whole { white-space: nowrap; }
  .warning { margin-top: 0.6em; padding: 0.4em; border: 1.5pt solid; font-weight: bold; }
  @media (max-width: 5in) {
    thead { display: none; }
    tr, td { display: block; padding: 0.1em 0; }
    td::before { content: attr(title) ': '; }
  }
`;

export function historyDocument({ vehicle, violations, complete, operator, now }) {
  const when = (instant) => formatDateTime(instant, operator.timezone);
  const columns = [
    ['Number', (item) => item.number, 'whole'],
    ['Issued', (item) => when(item.issued_at), 'whole'],
    ['Violation', (item) => item.type_label],
    ['Lot', (item) => item.lot_name],
    ['Status', (item) => STATUS_LOOKS[item.status].label, 'whole'],
    ['Fine', (item) => formatMoney(item.fine_cents), 'whole'],
    ['Due', (item) => formatMoney(item.amount_due_cents), 'whole'],
  ];
  const cells = (item) =>
    columns.map(([title, read, look]) => html`<td title="${title}" class="${look}">${read(item)}</td>`);
  const totalDue = violations.reduce((sum, item) => sum + item.amount_due_cents, 0);

  return printable({
    name: `History ${vehicle.plate} ${vehicle.state}`,
    style: STYLE,
    body: html`<p>${operator.name}</p>
      <h1>Violation history: ${vehicleName(vehicle)}</h1>
      <p>${countOf(violations.length, 'violation')}, ${formatMoney(totalDue)} due as of ${when(now)}</p>
      ${!complete && html`<p class="warning">${INCOMPLETE}</p>`}
      <table>
        <thead>
          <tr>
            ${columns.map(([title]) => html`<th>${title}</th>`)}
          </tr>
        </thead>
        <tbody>
          ${violations.map(
            (item) =>
              html`<tr>
                ${cells(item)}
              </tr>`,
          )}
        </tbody>
      </table>`,
  });
}
