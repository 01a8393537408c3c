import { permitRequest } from '@lotwarden/rules/schemas/partners.js';
import { dayOf, instantOfWallClock } from '@lotwarden/rules/time.js';
import { useSelector } from 'react-redux';
import { serverNow } from '../../../api/clock';
import { useTimeZone } from '../../../hooks/useTimeZone';
import { useAddPermitMutation } from '../../../store/office/lists';
import { selectLots, selectOperator } from '../../../store/reference/selectors';
import Field from '../../form/Field';
import SelectField from '../../form/SelectField';
import FormDialog from '../FormDialog';
import InstantField from '../InstantField';
import PlateFields from './PlateFields';
import { zoneOptions } from './zones';

export default function PermitDialog({ onClose }) {
  const timeZone = useTimeZone();
  const state = useSelector(selectOperator)?.default_state ?? '';
  const lots = useSelector(selectLots);
  const [addPermit] = useAddPermitMutation();
  const today = dayOf(serverNow(), timeZone);
  return (
    <FormDialog
      title="New permit"
      schema={permitRequest}
      defaults={{ plate: '', state, zone: '', valid_from: instantOfWallClock(today, timeZone), valid_until: null }}
      saveTitle="Save permit"
      onSave={(values) => addPermit(values).unwrap()}
      onClose={onClose}
    >
      {(form) => (
        <>
          <PlateFields form={form} anyState />
          <Field
            form={form}
            name="zone"
            label="Good in"
            as={SelectField}
            options={zoneOptions(lots)}
            hint="A lot is listed once it has a partner zone."
          />
          <Field form={form} name="valid_from" label="First day" as={InstantField} day="start" initial={today} />
          <Field form={form} name="valid_until" label="Last day (optional)" as={InstantField} day="end" />
        </>
      )}
    </FormDialog>
  );
}
