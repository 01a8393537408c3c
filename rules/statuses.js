import { HOUR } from './time.js';

const NEXT_STATUSES = {
  open: ['paid', 'disputed', 'void'],
  disputed: ['open', 'dismissed', 'paid'],
  paid: [],
  dismissed: [],
  void: [],
};

export const STATUSES = Object.keys(NEXT_STATUSES);

/** These count in the open-violation alert. */
export const UNRESOLVED_STATUSES = ['open', 'disputed'];

export const isUnresolved = ({ status }) => UNRESOLVED_STATUSES.includes(status);

export const canBecome = (status, next) => NEXT_STATUSES[status].includes(next);

/** Flags put a violation before a manager. They change no status. */
export const FLAG_LABELS = {
  possible_duplicate: 'Possible duplicate',
  paid_at_issue: 'Paid at issue',
  fine_changed: 'Fine changed',
  underpaid: 'Underpaid',
  refund_due: 'Refund due',
};

export const FLAGS = Object.keys(FLAG_LABELS);

/** Two tickets for the same vehicle, type and lot this close together may be one offence. */
export const DUPLICATE_WINDOW = 4 * HOUR;
