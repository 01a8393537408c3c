import Field from '../../form/Field';
import SelectField from '../../form/SelectField';
import { STATE_OPTIONS } from '../options';

const WITH_ANY = [{ value: '', label: 'Any state' }, ...STATE_OPTIONS];

export default function PlateFields({ form, anyState }) {
  return (
    <>
      <Field form={form} name="plate" label="Plate" autoCapitalize="characters" autoCorrect={false} />
      <Field form={form} name="state" label="State" as={SelectField} options={anyState ? WITH_ANY : STATE_OPTIONS} />
    </>
  );
}
