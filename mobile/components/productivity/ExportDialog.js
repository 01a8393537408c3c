import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { exportProductivity } from '../../store/oversight';
import Banner from '../Banner';
import Button from '../Button';
import Dialog from '../Dialog';
import ChoiceField from '../form/ChoiceField';
import Text from '../Text';
import { writeRange } from './ranges';

const ROWS = ['Officer', 'Lot', 'Day', 'Hour', 'Shift'].map((label) => ({ value: label.toLowerCase(), label }));

export default function ExportDialog({ filters, firstChoice, onClose }) {
  const [by, setBy] = useState(firstChoice);
  const { run, error } = useAction(async () => {
    await exportProductivity({ ...filters, by });
    onClose();
  });
  return (
    <Dialog title="Export CSV" onClose={onClose}>
      <Text variant="secondary">
        {writeRange(filters)}, with the filters on screen. A figure that lacks data is left blank.
      </Text>
      <ChoiceField label="One row for each" options={ROWS} value={by} onChange={setBy} />
      {error && <Banner tone="error" message={error.message} />}
      <Button title="Export" icon="download-outline" onPress={run} />
    </Dialog>
  );
}
