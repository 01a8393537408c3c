import { eventRequest } from '@lotwarden/rules/schemas/blocks.js';
import { useTimeZone } from '../../../hooks/useTimeZone';
import { useAddEventMutation } from '../../../store/office/lists';
import Field from '../../form/Field';
import SelectField from '../../form/SelectField';
import FormDialog from '../FormDialog';
import InstantField from '../InstantField';
import { optionsOf, zoneName } from '../options';

export default function EventDialog({ lots, onClose }) {
  const zone = useTimeZone();
  const [addEvent] = useAddEventMutation();
  return (
    <FormDialog
      title="New event"
      schema={eventRequest}
      defaults={{ name: '', lot_id: lots.length === 1 ? lots[0].id : '', starts_at: null, ends_at: null }}
      saveTitle="Save event"
      onSave={(values) => addEvent(values).unwrap()}
      onClose={onClose}
    >
      {(form) => (
        <>
          <Field form={form} name="name" label="Name" hint="Officers see it under Do not cite." />
          <Field form={form} name="lot_id" label="Lot" as={SelectField} options={optionsOf(lots)} />
          <Field form={form} name="starts_at" label="Starts" as={InstantField} />
          <Field form={form} name="ends_at" label="Ends" as={InstantField} hint={`Times are ${zoneName(zone)} time.`} />
        </>
      )}
    </FormDialog>
  );
}
