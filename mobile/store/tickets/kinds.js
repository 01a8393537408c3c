import { serverNow } from '../../api/clock';
import { RequestError } from '../../api/RequestError';
import { photoPart, removePhoto } from '../../device/photoFiles';
import { api } from '../api';
import { enqueue } from '../outbox';
import { ticketAccepted } from './sent';

const UPLOAD_DEADLINE_MS = 90_000;

/**
 * Tickets whose officer is still waiting on Save, each with the function that tells them the server's answer. Nothing
 * is printed yet, so a refusal can still stop the ticket. Any other ticket may be on a windscreen, and goes as offline.
 */
export const awaitedTickets = new Map();

async function post(ticket, request) {
  if (awaitedTickets.has(ticket.client_uuid)) {
    try {
      return { violation: await request('/violations', { body: ticket }) };
    } catch (error) {
      const tell = awaitedTickets.get(ticket.client_uuid);
      tell?.(error.refused ? error : null);
      if (!error.refused) throw error;
      if (tell) return { stopped: true };
    }
  }
  return { violation: await request('/violations', { body: { ...ticket, offline: true } }) };
}

export const ticketKind = {
  kind: 'ticket',
  order: 20,
  icon: 'receipt-outline',
  label: ({ request }) => (request.no_plate ? 'Ticket without a plate' : `Ticket for ${request.plate}`),
  detail: ({ request }) => request.temp_number,
  refusalAdvice: 'This ticket does not count. Take it off the vehicle if you can.',
  provides: ({ request }) => `ticket:${request.client_uuid}`,
  needs: ({ request }) => [`shift:${request.shift_id}`],

  async send({ request: ticket, printed, photos }, { request, dispatch }) {
    const { violation, stopped } = await post(ticket, request);
    if (stopped) return;
    const { id, number, status, fine_cents, late_fee_cents, due_at } = violation;
    const synced_at = new Date(serverNow()).toISOString();
    const accepted = { id, number, status, fine_cents, late_fee_cents, due_at, synced: true, synced_at, refused: null };
    dispatch(ticketAccepted({ ...ticket, ...printed, ...accepted }));
    dispatch(api.util.invalidateTags(['Violation']));
    awaitedTickets.get(ticket.client_uuid)?.(null);
    for (const [index, file] of photos.entries()) {
      const photo = { file, position: index + 1, violation_id: id, number, client_uuid: ticket.client_uuid };
      await dispatch(enqueue('photo', photo, { id: file }));
    }
  },

  discard: ({ photos }) => Promise.all(photos.map(removePhoto)),
};

export const photoKind = {
  kind: 'photo',
  order: 60,
  icon: 'image-outline',
  label: ({ position, number }) => `Photo ${position} of ${number}`,
  needs: ({ client_uuid }) => [`ticket:${client_uuid}`],

  async send({ file, violation_id }, { request, dispatch }) {
    const part = await photoPart(file);
    if (!part)
      throw new RequestError({ status: 410, code: 'photo_gone', message: 'The photo is no longer on this phone.' });
    const body = new FormData();
    body.append('photo', part);
    await request(`/violations/${violation_id}/photos`, { body, timeout: UPLOAD_DEADLINE_MS });
    dispatch(api.util.invalidateTags(['Violation']));
  },

  cleanUp: ({ file }) => removePhoto(file),
  discard: ({ file }) => removePhoto(file),
};
