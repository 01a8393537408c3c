/** Dates are shown in the operator's time zone, as on the paper ticket. */
export const formatMoment = (instant, timeZone) =>
  new Date(instant).toLocaleString('en-US', {
    timeZone,
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
