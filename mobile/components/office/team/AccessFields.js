import { useWatch } from 'react-hook-form';
import { useAllLotsQuery } from '../../../store/office/lots';
import ChoiceField from '../../form/ChoiceField';
import Field from '../../form/Field';
import { optionsOf } from '../options';
import SubsetField from '../SubsetField';
import { ROLES } from './roles';

const ROLE_OPTIONS = Object.entries(ROLES).map(([value, { label }]) => ({ value, label }));

export default function AccessFields({ form }) {
  const { data: lots } = useAllLotsQuery();
  const role = useWatch({ control: form.control, name: 'role' });
  return (
    <>
      <Field form={form} name="role" label="Role" as={ChoiceField} options={ROLE_OPTIONS} hint={ROLES[role].can} />
      {role === 'officer' ? (
        <Field
          form={form}
          name="lot_ids"
          as={SubsetField}
          allLabel="Works in every lot"
          label="Assigned lots"
          options={optionsOf(lots)}
        />
      ) : null}
    </>
  );
}
