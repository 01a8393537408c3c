import { api } from '../api';

/** A shift's violations on the server. It has no tag, since each new ticket of this device would fetch them all again. */
export const { useShiftViolationsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    shiftViolations: build.query({ query: (shift_id) => ({ url: '/violations', all: true, params: { shift_id } }) }),
  }),
});
