import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import ConfirmDialog from '../../components/ConfirmDialog';
import SwitchField from '../../components/form/SwitchField';
import { resetAddress } from '../../device/address';
import { signOut } from '../../store/account';
import { flushOutbox, selectOutboxEntries } from '../../store/outbox';
import { endShift } from '../../store/shift/actions';
import { selectOpenShift } from '../../store/shift/selectors';
import { settleWithin } from '../../utils/settleWithin';

const LAST_SEND_MS = 4000;

export default function SignOutDialog({ onClose }) {
  const dispatch = useDispatch();
  const onShift = useSelector(selectOpenShift);
  const unsent = useSelector(selectOutboxEntries).length > 0;
  const [ending, setEnding] = useState(false);
  const warnings = [
    unsent && 'Some of your work is not sent yet. It stays on this device and goes out when you next sign in here.',
    'You will need a connection to sign in again.',
  ];

  async function leave() {
    if (ending) await dispatch(endShift());
    await settleWithin(LAST_SEND_MS, dispatch(flushOutbox({ now: true })));
    await dispatch(signOut());
    resetAddress();
  }

  return (
    <ConfirmDialog
      danger
      title="Sign out?"
      message={warnings.filter(Boolean).join('\n\n')}
      confirmTitle="Yes, sign out"
      onConfirm={leave}
      onClose={onClose}
    >
      {onShift ? (
        <SwitchField
          label="End my shift too"
          hint={
            ending ? 'It ends now.' : 'Your shift stays open, and that time counts in your figures, with no tracking.'
          }
          value={ending}
          onChange={setEnding}
        />
      ) : null}
    </ConfirmDialog>
  );
}
