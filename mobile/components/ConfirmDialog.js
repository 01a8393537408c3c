import { useAction } from '../hooks/useAction';
import Banner from './Banner';
import Button from './Button';
import Dialog from './Dialog';
import Text from './Text';

/** Closes once `onConfirm` has succeeded, and otherwise shows why it failed. */
export default function ConfirmDialog({ visible, title, message, confirmTitle, danger, onConfirm, onClose, children }) {
  const { run, error, clearError } = useAction(async () => {
    await onConfirm();
    onClose();
  });

  function close() {
    clearError();
    onClose();
  }

  return (
    <Dialog visible={visible} title={title} onClose={close}>
      {message ? <Text>{message}</Text> : null}
      {children}
      {error ? <Banner tone="error" message={error.message} /> : null}
      {danger ? null : <Button title={confirmTitle} onPress={run} />}
      <Button title="Cancel" variant="secondary" onPress={close} />
      {danger ? <Button title={confirmTitle} variant="danger" onPress={run} /> : null}
    </Dialog>
  );
}
