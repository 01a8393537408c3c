import { clearFlagsRequest } from '@lotwarden/rules/schemas/violations.js';
import { FLAG_LABELS } from '@lotwarden/rules/statuses.js';
import { useState } from 'react';
import { useActOnViolationMutation } from '../../../store/office/violations';
import Banner from '../../Banner';
import Button from '../../Button';
import Section from '../../Section';
import { FLAG_MEANINGS } from './flags';
import NoteDialog from './NoteDialog';

export default function FlagReview({ violation: { id, flags } }) {
  const [act] = useActOnViolationMutation();
  const [clearing, setClearing] = useState(false);
  if (flags.length === 0) return null;

  return (
    <Section title="Needs review">
      {flags.map((flag) => (
        <Banner key={flag} tone="alert" icon="flag" title={FLAG_LABELS[flag]} message={FLAG_MEANINGS[flag]} />
      ))}
      <Button compact variant="secondary" icon="checkmark" title="Mark reviewed" onPress={() => setClearing(true)} />
      {clearing ? (
        <NoteDialog
          title="Mark reviewed"
          message="This clears the flags. It changes neither the status nor what is owed."
          name="note"
          label="Note"
          schema={clearFlagsRequest}
          saveTitle="Clear the flags"
          onSave={(values) => act({ id, action: 'clear-flags', ...values }).unwrap()}
          onClose={() => setClearing(false)}
        />
      ) : null}
    </Section>
  );
}
