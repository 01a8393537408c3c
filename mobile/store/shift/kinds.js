import { selectShift } from './selectors';
import { shiftForgotten, shiftsReceived } from './slices';

export const needsShift = ({ shift_id }) => [`shift:${shift_id}`];

export const shiftKinds = [
  {
    kind: 'shift-start',
    order: 10,
    icon: 'play-outline',
    label: ({ lot_name }) => `Start of shift in ${lot_name}`,
    provides: ({ id }) => `shift:${id}`,
    async send({ id, lot_id, tracking, started_at }, { request, dispatch }) {
      const body = { id, lot_id, tracking, started_at, offline: true };
      dispatch(shiftsReceived([await request('/shifts', { body })]));
    },
    discard: ({ id }, { dispatch }) => dispatch(shiftForgotten(id)),
  },
  {
    kind: 'shift-tracking',
    order: 12,
    icon: 'locate-outline',
    quiet: true,
    label: () => 'Whether tracking is on',
    needs: needsShift,
    // What is true now, so that a retried entry cannot undo a later one.
    send: ({ shift_id, tracking }, { request, getState }) =>
      request(`/shifts/${shift_id}`, {
        method: 'PATCH',
        body: { tracking: selectShift(getState(), shift_id)?.tracking ?? tracking },
      }),
  },
  {
    kind: 'shift-end',
    order: 30,
    icon: 'stop-outline',
    label: ({ lot_name }) => `End of shift in ${lot_name}`,
    needs: needsShift,
    async send({ shift_id, ended_at }, { request, dispatch }) {
      dispatch(shiftsReceived([await request(`/shifts/${shift_id}/end`, { body: { ended_at } })]));
    },
  },
];
