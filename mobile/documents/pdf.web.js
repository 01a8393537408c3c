import { jsPDF } from 'jspdf';
import { autoTable } from 'jspdf-autotable';

const MARGIN = 40;
const COLUMN_WIDTH = 340;
const QR_SIDE = 140;
const FONT_SIZES = { H1: 16, H2: 13, P: 12 };

// What the fonts that every PDF reader has can show.
const IN_STANDARD_FONT = /^[\t\n -~\xa0-\xff–—‘’“”…•€™]*$/;

const wordsOf = (element) => element.textContent.replace(/\s+/g, ' ').trim();

// Each of these draws an element at `y` in a frame, and returns where the next may begin.

function drawWords(pdf, element, y, { left, width, centred }) {
  const size = FONT_SIZES[element.tagName];
  const isBold = element.matches('h1, h2, .number, .warning, :has(b)');
  pdf.setFont('helvetica', isBold ? 'bold' : 'normal').setFontSize(size);
  const lines = pdf.splitTextToSize(wordsOf(element), width);
  pdf.text(lines, centred ? left + width / 2 : left, y, { baseline: 'top', align: centred ? 'center' : 'left' });
  return y + lines.length * pdf.getLineHeight() + 5;
}

function drawTable(pdf, table, y, { left, centred }) {
  const cellOf = (cell) => ({
    content: wordsOf(cell),
    styles: { cellWidth: cell.matches('th, .whole') ? 'wrap' : 'auto' },
  });
  const rowsIn = (part) => [...table.querySelectorAll(`${part} tr`)].map((row) => [...row.cells].map(cellOf));
  autoTable(pdf, {
    head: rowsIn('thead'),
    body: rowsIn('tbody'),
    startY: y + 4,
    margin: { vertical: MARGIN, horizontal: left },
    theme: 'plain',
    rowPageBreak: 'avoid',
    styles: { fontSize: centred ? 12 : 9, cellPadding: 4, textColor: 0, lineColor: 150, lineWidth: { bottom: 0.5 } },
  });
  return pdf.lastAutoTable.finalY + 14;
}

function drawQrCode(pdf, drawing, y, { left, width }) {
  const [origin, , cells] = drawing.getAttribute('viewBox').split(' ').map(Number);
  const [x, cell] = [left + (width - QR_SIDE) / 2, QR_SIDE / cells];
  for (const [, column, row] of drawing.innerHTML.matchAll(/M(\d+) (\d+)/g)) {
    pdf.rect(x + (column - origin) * cell, y + (row - origin) * cell, cell, cell, null);
  }
  pdf.fill();
  return y + QR_SIDE;
}

/** One of our documents as a PDF on letter paper, or null if it holds a character that the PDF's font lacks. */
export function pdfOf({ name, html, centred }) {
  const { body } = new DOMParser().parseFromString(html, 'text/html');
  if (!IN_STANDARD_FONT.test(body.textContent)) return null;

  const pdf = new jsPDF({ unit: 'pt', format: 'letter' }).setProperties({ title: name });
  const pageWidth = pdf.internal.pageSize.getWidth();
  const width = centred ? COLUMN_WIDTH : pageWidth - 2 * MARGIN;
  const frame = { left: (pageWidth - width) / 2, width, centred };
  let y = MARGIN;
  for (const element of body.querySelectorAll('h1, h2, p, table, svg')) {
    const draw = { table: drawTable, svg: drawQrCode }[element.localName] ?? drawWords;
    y = draw(pdf, element, y, frame);
  }
  return pdf.output('arraybuffer');
}
