import { useState } from 'react';
import { recall, remember } from '../utils/tabStorage.js';

/** State that survives a reload, so that nothing typed is lost. */
export function useDraft(key, blank) {
  const [draft, setDraft] = useState(() => ({ ...blank, ...recall(`draft.${key}`) }));
  function save(next) {
    remember(`draft.${key}`, next);
    setDraft(next);
  }
  return [draft, save];
}
