import { typeRequest } from '@lotwarden/rules/schemas/lots.js';
import { formatMoney } from '@lotwarden/rules/money.js';
import { useSaveTypeMutation } from '../../../store/office/lots';
import Field from '../../form/Field';
import SwitchField from '../../form/SwitchField';
import FormDialog from '../FormDialog';
import MoneyField from '../MoneyField';

/** Changes `type`, or without one adds a violation type. */
export default function TypeDialog({ type, onClose }) {
  const [saveType] = useSaveTypeMutation();
  const { id, code = '', label = '', fine_cents = null, active = true } = type ?? {};

  return (
    <FormDialog
      title={type ? 'Violation type' : 'New violation type'}
      schema={typeRequest}
      defaults={{ code, label, fine_cents, active }}
      saveTitle="Save type"
      onSave={(values) => saveType({ id, ...values }).unwrap()}
      onClose={onClose}
    >
      {(form) => (
        <>
          <Field form={form} name="label" label="Name" hint="As printed on the ticket, such as No payment." />
          <Field form={form} name="code" label="Code" hint="Short, such as NP." autoCapitalize="characters" />
          <Field
            form={form}
            name="fine_cents"
            as={MoneyField}
            label="Fine ($)"
            hint={type && `Now ${formatMoney(fine_cents)}. Tickets already issued keep their fine.`}
          />
          {type ? (
            <Field
              form={form}
              name="active"
              as={SwitchField}
              label="Officers can use it"
              hint="Turn it off to retire the type. Its tickets stay as they are."
            />
          ) : null}
        </>
      )}
    </FormDialog>
  );
}
