/** The words for each decision. "Uphold" and "dismiss" are easily taken the wrong way round, so each says its effect. */
export const DECISIONS = {
  upheld: {
    action: 'Uphold: keep the ticket',
    effect: 'The ticket stands. The driver gets at least 14 days to pay, and cannot dispute it again.',
    outcome: 'Upheld: the ticket stands',
    icon: 'shield-checkmark-outline',
  },
  dismissed: {
    action: 'Dismiss: cancel the ticket',
    effect: 'The ticket is cancelled for good, and the driver owes nothing.',
    outcome: 'Dismissed: the ticket is cancelled',
    icon: 'close-circle-outline',
  },
};
