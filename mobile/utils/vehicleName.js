/** "ABC123 · CA", "No plate", or the plate alone for a permit that is good in any state. */
export const vehicleName = ({ plate, state, no_plate }) =>
  no_plate ? 'No plate' : [plate, state].filter(Boolean).join(' · ');
