import { userChange } from '@lotwarden/rules/schemas/accounts.js';
import { useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useMakePasswordLinkMutation, useSaveUserMutation } from '../../../store/office/team';
import Banner from '../../Banner';
import Button from '../../Button';
import ConfirmDialog from '../../ConfirmDialog';
import DetailRow from '../../DetailRow';
import Field from '../../form/Field';
import FormDialog from '../FormDialog';
import AccessFields from './AccessFields';
import LinkDialog from './LinkDialog';

const DEACTIVATING =
  'Their shift and their access end at once. Tickets still queued on their phone stay there, and sync if you reactivate them.';

export default function MemberDialog({ user, onClose }) {
  const [saveUser] = useSaveUserMutation();
  const [makePasswordLink] = useMakePasswordLinkMutation();
  const [link, setLink] = useState(null);
  const [deactivating, setDeactivating] = useState(false);
  const change = (changes) => saveUser({ id: user.id, ...changes }).unwrap();
  const linking = useAction(async () => setLink(await makePasswordLink(user.id).unwrap()));

  if (!user.active) {
    return (
      <ConfirmDialog
        title={`Reactivate ${user.full_name}?`}
        message="They can sign in again. Tickets still queued on their phone then sync."
        confirmTitle="Reactivate"
        onConfirm={() => change({ active: true })}
        onClose={onClose}
      />
    );
  }

  const linkName = user.invited ? 'New invitation link' : 'Password reset link';
  const below = (
    <>
      {linking.error ? <Banner tone="error" message={linking.error.message} /> : null}
      <Button title={linkName} variant="secondary" icon="key-outline" onPress={linking.run} />
      <Button title="Deactivate" variant="danger" onPress={() => setDeactivating(true)} />
      {link ? <LinkDialog title={linkName} user={user} {...link} onClose={() => setLink(null)} /> : null}
      <ConfirmDialog
        danger
        visible={deactivating}
        title={`Deactivate ${user.full_name}?`}
        message={DEACTIVATING}
        confirmTitle="Deactivate now"
        onConfirm={() => change({ active: false }).then(onClose)}
        onClose={() => setDeactivating(false)}
      />
    </>
  );

  return (
    <FormDialog
      title={user.full_name}
      schema={userChange}
      defaults={{ full_name: user.full_name, role: user.role, lot_ids: user.lot_ids }}
      saveTitle="Save changes"
      onSave={change}
      onClose={onClose}
      below={below}
    >
      {(form) => (
        <>
          <DetailRow icon="mail-outline" label="Email" value={user.email} />
          <Field form={form} name="full_name" label="Full name" autoCapitalize="words" autoComplete="off" />
          <AccessFields form={form} />
        </>
      )}
    </FormDialog>
  );
}
