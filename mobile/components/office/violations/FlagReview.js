import { clearFlagsRequest } from '@lotwarden/rules/schemas/violations.js';
import { FLAG_LABELS } from '@lotwarden/rules/statuses.js';
import { useState } from 'react';
import Banner from '../../Banner';
import Button from '../../Button';
import Section from '../../Section';
import { FLAG_MEANINGS } from './flags';
import NoteDialog from './NoteDialog';

export default function FlagReview({ violation: { id, flags } }) {
  // The flags that were on show when the dialog opened. One that is raised meanwhile has not been reviewed.
  const [clearing, setClearing] = useState(null);
  if (flags.length === 0) return null;

  return (
    <Section title="Needs review">
      {flags.map((flag) => (
        <Banner key={flag} tone="alert" icon="flag" title={FLAG_LABELS[flag]} message={FLAG_MEANINGS[flag]} />
      ))}
      <Button compact variant="secondary" icon="checkmark" title="Mark reviewed" onPress={() => setClearing(flags)} />
      {clearing ? (
        <NoteDialog
          title="Mark reviewed"
          message="This clears the flags. It changes neither the status nor what is owed."
          name="note"
          label="Note"
          schema={clearFlagsRequest}
          saveTitle="Clear the flags"
          request={{ id, action: 'clear-flags', flags: clearing }}
          onClose={() => setClearing(null)}
        />
      ) : null}
    </Section>
  );
}
