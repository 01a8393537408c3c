import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import Dialog from './Dialog';
import DiscardQuestion from './DiscardQuestion';

/**
 * Asks before the user goes back from a screen with unsaved input, and calls `onLeave` once they do go back.
 * A `replace` after saving passes freely. While `saving` nobody leaves, as it is too late to discard.
 */
export default function LeaveGuard({ dirty, saving, onLeave }) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  usePreventRemove(Boolean(dirty), ({ data: { action } }) =>
    action.type === 'REPLACE' ? navigation.dispatch(action) : saving || setHeldAction(action),
  );
  useEffect(
    () => navigation.addListener('beforeRemove', ({ data }) => dirty || data.action.type === 'REPLACE' || onLeave?.()),
    [navigation, dirty, onLeave],
  );

  function discard() {
    setHeldAction(null);
    navigation.dispatch(heldAction);
    onLeave?.();
  }

  return (
    <Dialog visible={Boolean(heldAction)} title="Discard your changes?" onClose={() => setHeldAction(null)}>
      <DiscardQuestion onKeep={() => setHeldAction(null)} onDiscard={discard} />
    </Dialog>
  );
}
