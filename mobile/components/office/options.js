import { STATE_NAMES } from '@lotwarden/rules/states.js';

export const STATE_OPTIONS = Object.entries(STATE_NAMES).map(([value, label]) => ({ value, label }));

/** Records as the options of a SelectField or ChoiceField. */
export const optionsOf = (records = [], label = 'name') =>
  records.map((record) => ({ value: record.id, label: record[label] }));

/** "America/New_York" is "New York". */
export const zoneName = (zone) => zone.split('/').at(-1).replaceAll('_', ' ');
