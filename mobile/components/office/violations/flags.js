/** Why a violation is put before a manager. */
export const FLAG_MEANINGS = {
  possible_duplicate: 'This vehicle has another violation of the same type in this lot within 4 hours.',
  paid_at_issue: 'A payment or permit covers the time of issue, and the officer gave no reason to override it.',
  fine_changed: 'The fine printed offline was no longer the rule’s. The lower one is charged.',
  underpaid: 'Money arrived, but less than was due.',
  refund_due: 'More money is held than was owed. Refund it, then clear this flag.',
};
