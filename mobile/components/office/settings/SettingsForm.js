import { operatorChange } from '@lotwarden/rules/schemas/operators.js';
import { useState } from 'react';
import { Linking } from 'react-native';
import { useZodForm } from '../../../hooks/useZodForm';
import { useSaveSettingsMutation } from '../../../store/office/settings';
import Banner from '../../Banner';
import Button from '../../Button';
import Card from '../../Card';
import Field from '../../form/Field';
import FormError from '../../form/FormError';
import LeaveGuard from '../../LeaveGuard';
import Screen from '../../Screen';
import Section from '../../Section';
import CopyField from '../CopyField';
import FeedKey from './FeedKey';
import { FIELD_GROUPS, FIELD_NAMES } from './fields';
import LogoField from './LogoField';
import RetentionQuestion from './RetentionQuestion';

const valuesOf = (operator) => Object.fromEntries(FIELD_NAMES.map((name) => [name, operator[name]]));

export default function SettingsForm({ operator }) {
  const [saveSettings] = useSaveSettingsMutation();
  const [saved, setSaved] = useState(false);
  const [unconfirmed, setUnconfirmed] = useState(null);

  async function save(changes) {
    const sent = form.getValues();
    await saveSettings(changes).unwrap();
    form.reset(sent, { keepValues: true });
    setSaved(true);
  }

  const form = useZodForm(operatorChange, valuesOf(operator), (values) => {
    // Only what was edited is sent, so that another admin's changes to the rest stand.
    const changes = Object.fromEntries(Object.entries(values).filter(([name]) => dirtyFields[name]));
    const deletesSooner = (changes.retention_days ?? Infinity) < (operator.retention_days ?? Infinity);
    return deletesSooner ? setUnconfirmed(changes) : save(changes);
  });
  const { isDirty, dirtyFields, errors } = form.formState;
  const faulty = Object.values(FIELD_GROUPS)
    .flat()
    .filter(({ name }) => errors[name]);

  const fields = (group) => FIELD_GROUPS[group].map((field) => <Field key={field.name} form={form} {...field} />);
  const section = (title, children) => (
    <Section title={title}>
      <Card>{children}</Card>
    </Section>
  );

  const footer = isDirty ? (
    <>
      <FormError form={form} />
      {faulty.length ? <Banner tone="error" message={`Check: ${faulty.map(({ label }) => label).join(', ')}`} /> : null}
      <Button title="Save settings" onPress={form.submit} />
    </>
  ) : (
    saved && <Banner tone="paid" message="Settings saved" />
  );

  return (
    <Screen footer={footer}>
      {section('Organization', fields('operator'))}
      {section('Fines', fields('fines'))}
      <Section title="Drivers’ portal">
        <Card>
          <LogoField url={operator.logo_url} />
          {fields('portal')}
          <CopyField label="Portal address" value={operator.portal_url} hint="Every ticket prints it." />
          <Button
            compact
            variant="text"
            icon="open-outline"
            title="See it as a driver"
            onPress={() => Linking.openURL(operator.portal_url)}
          />
        </Card>
      </Section>
      {section('Web maps', fields('maps'))}
      {section('Privacy', fields('privacy'))}
      {section('Partner feed', <FeedKey exists={operator.has_feed_key} />)}
      {unconfirmed ? (
        <RetentionQuestion
          days={unconfirmed.retention_days}
          onConfirm={() => save(unconfirmed)}
          onClose={() => setUnconfirmed(null)}
        />
      ) : null}
      <LeaveGuard dirty={isDirty} saving={form.submitting} />
    </Screen>
  );
}
