import fs from 'node:fs/promises';

const PDF_JS = await fs.readFile(new URL(import.meta.resolve('unpdf/pdfjs')), 'utf8');

/** Runs in the page, because PDF.js needs a newer JavaScript than Node 20 has. */
async function readPdf([library, base64]) {
  const { getDocument } = await import(URL.createObjectURL(new Blob([library], { type: 'text/javascript' })));
  const pdf = await getDocument({ data: atob(base64) }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    pages.push(items.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join(''));
  }
  return pages;
}

/** Presses a print button and returns the HTML of the frame that the browser was asked to print. */
export async function printedBy(page, printButton) {
  await page.evaluate(() => {
    window.printed = null;
    const noteThePrinting = ({ target }) => {
      if (target.contentWindow) target.contentWindow.print = () => (window.printed = target.srcdoc);
    };
    document.addEventListener('load', noteThePrinting, { capture: true });
  });
  await printButton.click();
  return (await page.waitForFunction(() => window.printed)).jsonValue();
}

/** Renders a document to a real PDF, without a network. Returns each page's text, and a picture at the paper's width. */
export async function onPaper(browser, html, inches) {
  const page = await browser.newPage({
    offline: true,
    viewport: { width: inches.width * 96, height: 600 },
    deviceScaleFactor: 2,
  });
  await page.setContent(html);
  const pdf = await page.pdf({ width: `${inches.width}in`, height: `${inches.height}in` });
  const overflows = await page.evaluate(() => document.documentElement.scrollWidth > window.innerWidth);
  const picture = await page.screenshot({ fullPage: true });
  const text = await page.evaluate(readPdf, [PDF_JS, pdf.toString('base64')]);
  await page.close();
  return { pages: text.map((words) => words.replace(/\s+/g, ' ')), overflows, picture };
}
