/** The words, tone and icon of each status that a violation can show. */
export const STATUS_LOOKS = {
  open: { label: 'Open', tone: 'alert', icon: 'alert-circle' },
  disputed: { label: 'Disputed', tone: 'info', icon: 'chatbubble-ellipses' },
  paid: { label: 'Paid', tone: 'paid', icon: 'checkmark-circle' },
  dismissed: { label: 'Dismissed', tone: 'neutral', icon: 'close-circle' },
  void: { label: 'Void', tone: 'neutral', icon: 'ban' },
  queued: { label: 'Not sent yet', tone: 'info', icon: 'cloud-upload' },
  refused: { label: 'Refused', tone: 'error', icon: 'alert-circle' },
};
