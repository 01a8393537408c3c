import { pdfName } from '../documents/html';
import { shareFile } from './files';

const type = 'application/pdf';
const canShare = Boolean(navigator.canShare?.({ files: [new File([], 'any.pdf', { type })] }));

export const SHARE_TITLE = canShare ? 'Share PDF' : 'Save as PDF';

let frame = null;

/** Prints from a hidden frame, so the paper shows the document and not the screen. */
export function printDocument({ html }) {
  // Some browsers return from print() before they have read the frame, so it stays until the next one.
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), { title: 'Document to print', srcdoc: html, inert: true });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  return new Promise((resolve) => {
    frame.onload = ({ target }) => resolve(target.contentWindow.print());
    document.body.append(frame);
  });
}

/** False if the browser would not open its share sheet, as when the tap was too long ago. Closing it is no failure. */
const offer = (file) =>
  navigator.share({ files: [file] }).then(
    () => true,
    (error) => error.name === 'AbortError',
  );

/** Shares or downloads a PDF. Where none can be made here, the print dialog can still save one, in any script. */
export async function shareDocument(printable) {
  const maker = await import('../documents/pdf.web').catch(() => null);
  const bytes = maker?.pdfOf(printable);
  if (!bytes) return printDocument(printable);
  const name = pdfName(printable.name);
  return (canShare && (await offer(new File([bytes], name, { type })))) || shareFile({ name, type, bytes });
}
