import { lotRequest } from '@lotwarden/rules/schemas/lots.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useZodForm } from '../../../hooks/useZodForm';
import { useSaveLotMutation } from '../../../store/office/lots';
import Button from '../../Button';
import Card from '../../Card';
import Field from '../../form/Field';
import FormError from '../../form/FormError';
import LeaveGuard from '../../LeaveGuard';
import Screen from '../../Screen';
import Text from '../../Text';
import { colors } from '../../../theme';
import { optionsOf } from '../options';
import SubsetField from '../SubsetField';
import BoundaryField from './BoundaryField';

/** Changes `lot`, or without one adds a lot. */
export default function LotForm({ lot, neighbours, types }) {
  const navigation = useNavigation();
  const [saveLot] = useSaveLotMutation();
  const [saved, setSaved] = useState(false);
  const defaults = {
    name: lot?.name ?? '',
    partner_zone_code: lot?.partner_zone_code ?? '',
    boundary: lot?.boundary ?? null,
    type_ids: lot?.type_ids ?? null,
  };
  const form = useZodForm(lotRequest, defaults, async (values) => {
    await saveLot({ id: lot?.id, ...values }).unwrap();
    setSaved(true);
  });
  const { isDirty, errors } = form.formState;

  // Leaving waits for a render, in which the guard is lifted.
  useEffect(() => {
    if (saved) navigation.popTo('Lots');
  }, [saved, navigation]);

  // The field at fault may have scrolled out of sight.
  const [firstError] = Object.keys(errors);
  const footer = (
    <>
      <FormError form={form} />
      {firstError ? (
        <Text variant="secondary" color={colors.danger}>
          Not saved yet. Check the {firstError === 'boundary' ? 'boundary' : 'fields above'}.
        </Text>
      ) : null}
      <Button title="Save lot" onPress={form.submit} />
    </>
  );

  return (
    <Screen title={lot?.name ?? 'New lot'} footer={footer}>
      <Card>
        <Field form={form} name="name" label="Name" autoCapitalize="words" />
        <Field form={form} name="boundary" as={BoundaryField} neighbours={neighbours} />
      </Card>
      <Card>
        <Field
          form={form}
          name="partner_zone_code"
          label="Partner zone (optional)"
          hint="The code that drivers enter in the parking app. Payments and permits for other zones do not count here."
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <Field
          form={form}
          name="type_ids"
          as={SubsetField}
          allLabel="Every violation type applies here"
          label="Types that apply"
          options={optionsOf(
            types.filter((type) => type.active),
            'label',
          )}
        />
      </Card>
      <LeaveGuard dirty={isDirty && !saved} saving={form.submitting} />
    </Screen>
  );
}
