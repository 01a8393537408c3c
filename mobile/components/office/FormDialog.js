import { useZodForm } from '../../hooks/useZodForm';
import Button from '../Button';
import Dialog from '../Dialog';
import FormError from '../form/FormError';

/**
 * A form that closes once `onSave` has succeeded, unless it `staysOpen` for its owner to show something next.
 * Mount it only while it is open, so that it starts afresh.
 */
export default function FormDialog({ title, schema, defaults, saveTitle, staysOpen, onSave, onClose, ...parts }) {
  const { children, below } = parts;
  const form = useZodForm(schema, defaults, async (values) => {
    await onSave(values);
    if (!staysOpen) onClose();
  });
  return (
    <Dialog title={title} dirty={form.formState.isDirty} onClose={onClose}>
      {children(form)}
      <FormError form={form} />
      <Button title={saveTitle} onPress={form.submit} />
      {below}
    </Dialog>
  );
}
