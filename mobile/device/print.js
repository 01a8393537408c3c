import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { pdfName } from '../documents/html';

// iOS ignores a document's own page margins.
const MARGINS = { top: 18, right: 12, bottom: 18, left: 12 };

export const SHARE_TITLE = 'Share PDF';

/** Opens the system's print dialog, which lays the document out for the chosen paper. */
export async function printDocument({ html }) {
  try {
    await printAsync({ html, margins: MARGINS });
  } catch (error) {
    // iOS reports a closed dialog as an error.
    if (!/did not complete/i.test(error.message)) throw error;
  }
}

export async function shareDocument({ html, name }) {
  const { uri } = await printToFileAsync({ html, margins: MARGINS });
  const named = new File(Paths.cache, pdfName(name));
  await new File(uri).move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
}
