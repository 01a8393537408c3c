import { blockEntryRequest } from '@lotwarden/rules/schemas/blocks.js';
import { useSelector } from 'react-redux';
import { useAddBlockEntryMutation } from '../../../store/office/lists';
import { selectOperator } from '../../../store/reference/selectors';
import Field from '../../form/Field';
import FormDialog from '../FormDialog';
import InstantField from '../InstantField';
import PlateFields from './PlateFields';

export default function BlockDialog({ onClose }) {
  const state = useSelector(selectOperator)?.default_state ?? '';
  const [addBlockEntry] = useAddBlockEntryMutation();
  return (
    <FormDialog
      title="Block a plate"
      schema={blockEntryRequest}
      defaults={{ plate: '', state, reason: '', expires_at: null }}
      saveTitle="Add to block list"
      onSave={(values) => addBlockEntry(values).unwrap()}
      onClose={onClose}
    >
      {(form) => (
        <>
          <PlateFields form={form} />
          <Field form={form} name="reason" label="Reason" hint="Officers see it under Do not cite." />
          <Field
            form={form}
            name="expires_at"
            as={InstantField}
            day="end"
            label="Last day (optional)"
            hint="Leave it empty to block until you delete the entry."
          />
        </>
      )}
    </FormDialog>
  );
}
