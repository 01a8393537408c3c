import { formatMoney } from '@lotwarden/rules/money.js';
import { MAX_PHOTOS } from '@lotwarden/rules/schemas/violations.js';
import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { useTicketDraft } from '../../hooks/useTicketDraft';
import { useTicketForm } from '../../hooks/useTicketForm';
import { useTicketPosition } from '../../hooks/useTicketPosition';
import { discardDraft } from '../../store/tickets/drafts';
import { colors } from '../../theme';
import { vehicleName } from '../../utils/vehicleName';
import Button from '../Button';
import Card from '../Card';
import DetailRow from '../DetailRow';
import Dialog from '../Dialog';
import Field from '../form/Field';
import FormError from '../form/FormError';
import SelectField from '../form/SelectField';
import LeaveGuard from '../LeaveGuard';
import EventNotice from '../lookup/EventNotice';
import Screen from '../Screen';
import Text from '../Text';
import PhotosField from './PhotosField';
import SuggestedField from './SuggestedField';
import { COLORS, MAKES } from './ticketFields';

function describePosition(position) {
  if (position === undefined) return 'Looking…';
  return position ? `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}` : 'No fix. You can still save.';
}

export default function TicketForm({ draftKey: key, shift, vehicle, types }) {
  const dispatch = useDispatch();
  const now = useNow();
  const position = useTicketPosition();
  const { form, needsReason, question } = useTicketForm({ key, shift, vehicle, types, position });
  const camera = useTicketDraft(form, { key, shift, vehicle });
  const { type_id, photos, make, color, notes, override_reason } = useWatch({ control: form.control });
  const type = types.find(({ id }) => id === type_id);
  const [firstError] = Object.values(form.formState.errors);

  const footer = (
    <>
      <FormError form={form} />
      {firstError ? (
        <Text variant="secondary" color={colors.danger}>
          Not saved yet. {firstError.message}
        </Text>
      ) : null}
      <Button title="Save ticket" busy={form.submitting} disabled={camera.busy} onPress={form.submit} />
    </>
  );

  return (
    <Screen footer={footer}>
      <EventNotice lotId={shift.lot_id} now={now} />
      <Card>
        <Text variant="plate">{vehicleName(vehicle)}</Text>
        <Text variant="secondary" numberOfLines={2}>
          {shift.lot_name}
        </Text>
        <DetailRow icon="location-outline" label="GPS" value={describePosition(position)} />
        <DetailRow
          icon="cash-outline"
          label="Fine"
          value={type ? formatMoney(type.fine_cents) : 'Set by the violation'}
        />
      </Card>
      {needsReason ? (
        <Field
          form={form}
          name="override_reason"
          label="Reason for citing anyway"
          autoFocus={!override_reason}
          multiline
        />
      ) : null}
      <Field
        form={form}
        name="type_id"
        label="Violation"
        as={SelectField}
        placeholder="Choose the violation"
        options={types.map(({ id, label, fine_cents }) => ({
          value: id,
          label: `${label} · ${formatMoney(fine_cents)}`,
          short: label,
        }))}
      />
      <Field form={form} name="photos" as={PhotosField} max={MAX_PHOTOS} camera={camera} locked={form.submitting} />
      <Field form={form} name="make" label="Make" as={SuggestedField} suggestions={MAKES} />
      <Field form={form} name="color" label="Color" as={SuggestedField} suggestions={COLORS} />
      <Field
        form={form}
        name="notes"
        label={vehicle.no_plate ? 'VIN or description (internal)' : 'Notes (internal)'}
        hint="Only staff see this. It is not printed or shown to the driver."
        multiline
      />
      <LeaveGuard
        dirty={photos.length > 0 || make || color || notes}
        saving={form.submitting}
        onLeave={() => dispatch(discardDraft(key))}
      />
      <Dialog visible={Boolean(question)} title="Issue anyway?" onClose={() => question.answer(false)}>
        <Text>{question?.message}</Text>
        <Button title="Go back" onPress={() => question.answer(false)} />
        <Button title="Issue anyway" variant="secondary" onPress={() => question.answer(true)} />
      </Dialog>
    </Screen>
  );
}
