export const SHARE_TITLE = 'Save as PDF';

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

/** A browser makes its PDFs in the print dialog. */
export const shareDocument = printDocument;
