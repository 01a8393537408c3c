import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\uFEFF';

/** Rows of cells as CSV. A cell that a spreadsheet would run as a formula starts with an apostrophe. */
export const csvLines = (rows) => `${Papa.unparse(rows, { escapeFormulae: /^(\s*[=+\-@]|[\t\r])/ })}\r\n`;

/** The first line of a file. The mark tells a spreadsheet that it is UTF-8. */
export const csvStart = (names) => BYTE_ORDER_MARK + csvLines([names]);
