import { useDispatch, useSelector } from 'react-redux';
import ConfirmDialog from '../../components/ConfirmDialog';
import { resetAddress } from '../../device/address';
import { signOut } from '../../store/account';
import { selectOutboxEntries } from '../../store/outbox';
import { selectOpenShift } from '../../store/shift/selectors';

export default function SignOutDialog({ onClose }) {
  const dispatch = useDispatch();
  const onShift = useSelector(selectOpenShift);
  const unsent = useSelector(selectOutboxEntries).length > 0;
  const warnings = [
    onShift && 'Your shift stays open, and tracking stops until you sign in again.',
    unsent && 'Some of your work is not sent yet. It stays on this device and goes out when you next sign in here.',
    'You will need a connection to sign in again.',
  ];

  async function leave() {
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
    />
  );
}
