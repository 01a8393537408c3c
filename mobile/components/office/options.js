import { STATES } from '@lotwarden/rules/states.js';

export const STATE_OPTIONS = STATES.map(({ code, name }) => ({ value: code, label: name }));

/** Records as the options of a SelectField or ChoiceField. */
export const optionsOf = (records = [], label = 'name') =>
  records.map((record) => ({ value: record.id, label: record[label] }));

export const plateOf = ({ plate, state, no_plate }) =>
  no_plate ? 'No plate' : [plate, state].filter(Boolean).join(' · ');

/** "America/New_York" is "New York". */
export const zoneName = (zone) => zone.split('/').at(-1).replaceAll('_', ' ');
