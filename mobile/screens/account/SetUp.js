import { setupRequest } from '@lotwarden/rules/schemas/operators.js';
import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { serverAddress } from '../../api/serverAddress';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Field from '../../components/form/Field';
import FormError from '../../components/form/FormError';
import TimeZoneField from '../../components/form/TimeZoneField';
import Text from '../../components/Text';
import { useZodForm } from '../../hooks/useZodForm';
import { setUpOperator } from '../../store/account';
import { EMAIL_INPUT, NEW_PASSWORD_INPUT } from './inputs';
import Welcome from './Welcome';

const schema = setupRequest.omit({ setup_token: true });

const ownZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

const slugOf = (name) =>
  (
    name
      .normalize('NFD')
      .replace(/[\u0300-\u036f'’]/g, '')
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? []
  )
    .slice(0, 3)
    .join('-');

/** The first run, opened in a browser from the link that the server prints. */
export default function SetUp({ token, onDone }) {
  const dispatch = useDispatch();
  const blank = { name: '', portal_slug: '', timezone: ownZone(), admin: { full_name: '', email: '', password: '' } };
  const form = useZodForm(schema, blank, async (values) => {
    await dispatch(setUpOperator({ ...values, setup_token: token }));
    onDone();
  });
  const slug = useWatch({ control: form.control, name: 'portal_slug' });

  function rename(name) {
    if (slug === slugOf(form.getValues('name')))
      form.setValue('portal_slug', slugOf(name), { shouldValidate: form.formState.isSubmitted });
    form.setValue('name', name, { shouldValidate: form.formState.isSubmitted });
  }

  return (
    <Welcome title="Set up your organization">
      {token ? null : (
        <Banner tone="error" message="Open the whole set-up link that the server printed at its start." />
      )}
      <Field
        form={form}
        name="name"
        label="Organization name"
        hint="It is printed on every ticket."
        onChange={rename}
      />
      <Field
        form={form}
        name="portal_slug"
        label="Portal address"
        hint={`Drivers will pay at ${serverAddress()}/p/${slug || '…'}`}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Field form={form} name="timezone" label="Time zone" as={TimeZoneField} />
      <Text variant="section" role="heading" aria-level={2}>
        Your admin account
      </Text>
      <Field form={form} name="admin.full_name" label="Your name" autoComplete="name" />
      <Field form={form} name="admin.email" label="Email" {...EMAIL_INPUT} />
      <Field form={form} name="admin.password" label="Password" {...NEW_PASSWORD_INPUT} onSubmitEditing={form.submit} />
      <FormError form={form} />
      <Button title="Create organization" disabled={!token} busy={form.submitting} onPress={form.submit} />
      <Button title="Already set up? Sign in" variant="text" onPress={onDone} />
    </Welcome>
  );
}
