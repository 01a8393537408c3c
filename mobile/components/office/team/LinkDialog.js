import Button from '../../Button';
import Dialog from '../../Dialog';
import Text from '../../Text';
import CopyField from '../CopyField';

/** The link with which `user` chooses a password. It is shown once, as the server keeps only its hash. */
export default function LinkDialog({ title, user, link, mailed, onClose }) {
  return (
    <Dialog title={title} onClose={onClose}>
      <Text>
        {user.full_name} chooses a password with this link.{' '}
        {mailed === false
          ? 'This server sends no mail yet, so pass it on yourself.'
          : `It is being mailed to ${user.email}, and you can pass it on yourself.`}
      </Text>
      <CopyField label="Link" value={link} hint="It works once, for 7 days." />
      <Button title="Done" onPress={onClose} />
    </Dialog>
  );
}
