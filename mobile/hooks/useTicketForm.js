import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { ticketSchema } from '../components/tickets/ticketFields';
import { checkBeforeSave } from '../store/lookups/checkBeforeSave';
import { selectDrafts } from '../store/tickets/drafts';
import { issueTicket } from '../store/tickets/issue';
import { useZodForm } from './useZodForm';

/** The ticket form and its Save, which first checks the vehicle once more. */
export function useTicketForm({ key, shift, vehicle, types, position }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const draft = selectDrafts(useStore().getState())[key];
  const [needsReason, setNeedsReason] = useState(Boolean(vehicle.override_reason || draft?.values.override_reason));
  const [question, setQuestion] = useState(null);

  const ask = (message) => new Promise((answer) => setQuestion({ message, answer })).finally(() => setQuestion(null));

  async function save(values) {
    const check = await dispatch(checkBeforeSave({ ...vehicle, lot_id: shift.lot_id, type_id: values.type_id }));
    if (check.blocked) throw new Error(check.blocked);
    if (check.covered && !values.override_reason) {
      setNeedsReason(true);
      throw new Error(`${check.covered} To cite it anyway, give a reason.`);
    }
    if (check.confirm && !(await ask(check.confirm))) return;
    try {
      const client_uuid = await dispatch(issueTicket({ key, shift, vehicle, values, position }));
      navigation.replace('TicketPreview', { client_uuid });
    } catch (error) {
      if (error.code === 'override_required') setNeedsReason(true);
      throw error;
    }
  }

  const blank = { type_id: types.length === 1 ? types[0].id : '', photos: [], make: '', color: '', notes: '' };
  const start = {
    ...blank,
    ...draft?.values,
    override_reason: vehicle.override_reason ?? draft?.values.override_reason ?? '',
  };
  const form = useZodForm(ticketSchema({ types, no_plate: vehicle.no_plate }), start, save);
  return { form, needsReason, question };
}
