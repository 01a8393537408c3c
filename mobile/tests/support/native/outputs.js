import { phone } from '../phone';
import { File, Paths } from './fileSystem';

const felt = async (cue) => void phone.haptics.push(cue);

export const haptics = {
  NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
  ImpactFeedbackStyle: { Light: 'light', Medium: 'medium', Heavy: 'heavy' },
  notificationAsync: felt,
  impactAsync: felt,
  selectionAsync: () => felt('selection'),
};

/** There is no web view here, so a "PDF" holds the HTML that it would be made from. */
export const print = {
  printAsync: async ({ html, uri }) => void phone.printed.push(html ?? new File(uri).textSync()),

  async printToFileAsync({ html }) {
    const file = new File(Paths.cache, `print-${phone.files.size}.pdf`);
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  },
};

export const sharing = {
  async shareAsync(uri, { mimeType }) {
    const file = new File(uri);
    phone.shared.push({ name: file.name, mimeType, text: file.textSync() });
  },
};

export const clipboard = { setStringAsync: async (text) => Boolean((phone.clipboard = text)) };
