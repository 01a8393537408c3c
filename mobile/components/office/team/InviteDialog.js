import { inviteRequest } from '@lotwarden/rules/schemas/accounts.js';
import { useState } from 'react';
import { useSaveUserMutation } from '../../../store/office/team';
import Field from '../../form/Field';
import FormDialog from '../FormDialog';
import AccessFields from './AccessFields';
import LinkDialog from './LinkDialog';

export default function InviteDialog({ onClose }) {
  const [saveUser] = useSaveUserMutation();
  const [invited, setInvited] = useState(null);
  if (invited) return <LinkDialog title="Invitation ready" user={invited} {...invited} onClose={onClose} />;

  return (
    <FormDialog
      staysOpen
      title="Invite someone"
      schema={inviteRequest}
      defaults={{ full_name: '', email: '', role: 'officer', lot_ids: null }}
      saveTitle="Send invitation"
      onSave={async (values) => setInvited(await saveUser(values).unwrap())}
      onClose={onClose}
    >
      {(form) => (
        <>
          <Field form={form} name="full_name" label="Full name" autoCapitalize="words" autoComplete="off" />
          <Field
            form={form}
            name="email"
            label="Email"
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
          />
          <AccessFields form={form} />
        </>
      )}
    </FormDialog>
  );
}
