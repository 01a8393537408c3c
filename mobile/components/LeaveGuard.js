import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import Dialog from './Dialog';
import DiscardQuestion from './DiscardQuestion';

/** Asks before the user goes back from a screen with unsaved input. A `replace` after saving passes freely. */
export default function LeaveGuard({ dirty, onDiscard }) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  usePreventRemove(Boolean(dirty), ({ data: { action } }) =>
    action.type === 'REPLACE' ? navigation.dispatch(action) : setHeldAction(action),
  );

  function discard() {
    setHeldAction(null);
    navigation.dispatch(heldAction);
    onDiscard?.();
  }

  return (
    <Dialog visible={Boolean(heldAction)} title="Discard your changes?" onClose={() => setHeldAction(null)}>
      <DiscardQuestion onKeep={() => setHeldAction(null)} onDiscard={discard} />
    </Dialog>
  );
}
