import { loginRequest } from '@lotwarden/rules/schemas/accounts.js';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';
import { canChooseServer, serverAddress, setServerAddress } from '../../api/serverAddress';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Field from '../../components/form/Field';
import FormError from '../../components/form/FormError';
import Text from '../../components/Text';
import { useZodForm } from '../../hooks/useZodForm';
import { signIn } from '../../store/account';
import { selectSignOutNotice } from '../../store/session';
import { CURRENT_PASSWORD_INPUT, EMAIL_INPUT } from './inputs';
import Welcome from './Welcome';

// People paste whatever link they have, such as their invitation, so only its origin is kept.
const serverOrigin = z
  .string()
  .trim()
  .transform((typed) => /^(https?:\/\/)?([^\s/?#@]+)([/?#]\S*)?$/i.exec(typed))
  .refine(Boolean, 'Enter the address that your manager gave you, such as parking.example.org.')
  .transform(([, scheme = 'https://', host]) => `${scheme}${host}`.toLowerCase());

const schema = canChooseServer ? loginRequest.extend({ server: serverOrigin }) : loginRequest;

export default function SignIn() {
  const dispatch = useDispatch();
  const notice = useSelector(selectSignOutNotice);
  const form = useZodForm(
    schema,
    { server: serverAddress(), email: '', password: '' },
    async ({ server, ...login }) => {
      if (server) await setServerAddress(server);
      await dispatch(signIn(login));
    },
  );

  return (
    <Welcome title="Sign in">
      {notice ? <Banner message={notice} /> : null}
      {canChooseServer ? (
        <Field
          form={form}
          name="server"
          label="Server address"
          placeholder="parking.example.org"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : null}
      <Field
        form={form}
        name="email"
        label="Email"
        {...EMAIL_INPUT}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <Field
        form={form}
        name="password"
        label="Password"
        {...CURRENT_PASSWORD_INPUT}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <FormError form={form} />
      <Button title="Sign in" busy={form.submitting} onPress={form.submit} />
      <Text variant="secondary" style={{ textAlign: 'center' }}>
        Forgot your password? Your admin can give you a link to set a new one.
      </Text>
    </Welcome>
  );
}
