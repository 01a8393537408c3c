const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function render(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(render).join('');
  return value == null || value === false ? '' : String(value).replace(/[&<>"']/g, (character) => ESCAPES[character]);
}

/** A template tag that escapes every value, except the result of another such template. */
export const html = (strings, ...values) =>
  new Markup(strings.map((string, index) => string + render(values[index])).join(''));

// Black on white with no fills, for thermal printers; nothing is fetched, so it prints offline.
const BASE_STYLE = `
  @page { margin: 4%; }
  * { box-sizing: border-box; }
  body { margin: 0; color: #000; font: 11pt/1.3 Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
  .centred { margin: 0 auto; text-align: center; }
  h1, h2, p { margin: 0; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 0.25em 0; text-align: left; vertical-align: top; }
  tr { break-inside: avoid; }
`;

/** A PDF's file name, from a document's name. */
export const pdfName = (name) => `${name.replace(/[^\w -]/g, '_')}.pdf`;

/** A whole document for device/print. `style` must be our own text, since it is not escaped. */
export function printable({ name, style, body, centred }) {
  const sheet = new Markup(`<style>${BASE_STYLE}${style}</style>`);
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${name}</title>
        ${sheet}
      </head>
      <body class="${centred && 'centred'}">
        ${body}
      </body>
    </html>`;
  return { name, html: page.text, centred };
}
