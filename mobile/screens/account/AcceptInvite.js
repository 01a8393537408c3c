import { acceptInviteRequest } from '@lotwarden/rules/schemas/accounts.js';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Field from '../../components/form/Field';
import FormError from '../../components/form/FormError';
import { useZodForm } from '../../hooks/useZodForm';
import { acceptInvite } from '../../store/account';
import { selectUser } from '../../store/session';
import { NEW_PASSWORD_INPUT } from './inputs';
import Welcome from './Welcome';

const schema = acceptInviteRequest.pick({ password: true });

export default function AcceptInvite({ token, onDone }) {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const form = useZodForm(schema, { password: '' }, async ({ password }) => {
    await dispatch(acceptInvite({ invite_token: token, password }));
    onDone();
  });

  return (
    <Welcome title="Choose your password">
      {token ? null : <Banner tone="error" message="This link is incomplete. Copy all of it from your invitation." />}
      {user && !form.submitting ? <Banner message={`Going on signs ${user.full_name} out of this browser.`} /> : null}
      <Field form={form} name="password" label="New password" {...NEW_PASSWORD_INPUT} onSubmitEditing={form.submit} />
      <FormError form={form} />
      <Button title="Save and sign in" disabled={!token} busy={form.submitting} onPress={form.submit} />
      <Button title={user ? 'Back to the app' : 'I already have a password'} variant="text" onPress={onDone} />
    </Welcome>
  );
}
