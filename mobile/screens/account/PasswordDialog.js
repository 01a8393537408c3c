import { passwordChangeRequest } from '@lotwarden/rules/schemas/accounts.js';
import { request } from '../../api/client';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Field from '../../components/form/Field';
import FormError from '../../components/form/FormError';
import { useZodForm } from '../../hooks/useZodForm';
import { CURRENT_PASSWORD_INPUT, NEW_PASSWORD_INPUT } from './inputs';

export default function PasswordDialog({ onChanged, onClose }) {
  const form = useZodForm(passwordChangeRequest, { current_password: '', new_password: '' }, async (values) => {
    await request('/auth/password', { body: values });
    onChanged();
  });

  return (
    <Dialog title="Change password" dirty={form.formState.isDirty} onClose={onClose}>
      <Field form={form} name="current_password" label="Current password" {...CURRENT_PASSWORD_INPUT} />
      <Field
        form={form}
        name="new_password"
        label="New password"
        {...NEW_PASSWORD_INPUT}
        onSubmitEditing={form.submit}
      />
      <FormError form={form} />
      <Button title="Save password" busy={form.submitting} onPress={form.submit} />
    </Dialog>
  );
}
