import { overrideRequest } from '@lotwarden/rules/schemas/vehicles.js';
import { useZodForm } from '../../hooks/useZodForm';
import Button from '../Button';
import Dialog from '../Dialog';
import Field from '../form/Field';
import Text from '../Text';

export default function OverrideDialog({ reason = '', onSave, onClose }) {
  const form = useZodForm(overrideRequest, { override_reason: reason }, (values) => onSave(values.override_reason));
  return (
    <Dialog title="Cite it anyway?" onClose={onClose} dirty={form.formState.isDirty}>
      <Text>This vehicle has paid or has a permit. Your reason is kept with the ticket, and managers see it.</Text>
      <Field
        form={form}
        name="override_reason"
        label="Override reason"
        placeholder="Parked in the fire lane"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <Button title="Use this reason" onPress={form.submit} />
    </Dialog>
  );
}
