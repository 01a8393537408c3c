import { useState } from 'react';
import Button from '../Button';
import Dialog from '../Dialog';
import DateTimeField from '../form/DateTimeField';
import { rangeErrors } from './ranges';

export default function RangeDialog({ range, onChange, onClose }) {
  const [draft, setDraft] = useState(range);
  const [tried, setTried] = useState(false);
  const errors = rangeErrors(draft);

  function apply() {
    setTried(true);
    if (errors) return;
    onChange(draft);
    onClose();
  }

  const field = (end, label) => (
    <DateTimeField
      mode="date"
      label={label}
      value={draft[end]}
      error={tried ? errors?.[end] : undefined}
      onChange={(day) => setDraft({ ...draft, [end]: day })}
    />
  );

  return (
    <Dialog title="Choose dates" onClose={onClose}>
      {field('from', 'First day')}
      {field('to', 'Last day')}
      <Button title="Show figures" onPress={apply} />
    </Dialog>
  );
}
