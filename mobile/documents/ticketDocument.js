import { html, printable } from './html';
import { qrDrawing } from './qrCode';

// One column that fills a 3-inch roll, and grows a little on a sheet.
const STYLE = `
  body { max-width: 4.8in; font-size: 10pt; }
  @media (min-width: 5in) { body { font-size: 13pt; } }
  h1 { font-size: 1.25em; }
  h2 { margin-top: 0.4em; font-size: 1em; letter-spacing: 0.08em; text-transform: uppercase; }
  .number { margin-bottom: 0.3em; font-size: 1.5em; font-weight: bold; }
  table { border-top: 1pt solid; border-bottom: 1pt solid; }
  th { width: 5.2em; font-weight: normal; }
  td { font-weight: bold; }
  section { margin-top: 0.6em; break-inside: avoid; }
  svg { display: block; width: 11em; height: 11em; margin: 0 auto; }
`;

export const ticketDocument = ({ operator, number, lines, portal, link, toEnter }) =>
  printable({
    name: `Ticket ${number}`,
    style: STYLE,
    centred: true,
    body: html`<h1>${operator}</h1>
      <h2>Parking violation</h2>
      <p class="number">${number}</p>
      <table>
        ${lines.map(
          ([label, value]) =>
            html`<tr>
              <th>${label}</th>
              <td>${value}</td>
            </tr>`,
        )}
      </table>
      <section>
        <p>See the photos, pay or dispute at</p>
        <p><b>${portal}</b></p>
        ${qrDrawing(link)} ${toEnter.map(([label, value]) => html`<p>${label} to enter: <b>${value}</b></p>`)}
      </section>`,
  });
