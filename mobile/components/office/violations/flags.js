/** Why a violation is put before a manager. */
export const FLAGS = {
  possible_duplicate: {
    title: 'Possible duplicate',
    message: 'This vehicle has another violation of the same type in this lot within 4 hours.',
  },
  paid_at_issue: {
    title: 'Had paid',
    message: 'A payment or permit covers the time of issue, and the officer gave no reason to override it.',
  },
  fine_changed: {
    title: 'Fine changed',
    message: 'The fine printed offline was no longer the rule’s. The lower one is charged.',
  },
  underpaid: { title: 'Underpaid', message: 'Money arrived, but less than was due.' },
  refund_due: { title: 'Refund due', message: 'More money is held than was owed. Refund it, then clear this flag.' },
};
