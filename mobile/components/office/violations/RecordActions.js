import { formatMoney } from '@lotwarden/rules/money.js';
import { voidRequest } from '@lotwarden/rules/schemas/violations.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useActOnViolationMutation } from '../../../store/office/violations';
import Button from '../../Button';
import ConfirmDialog from '../../ConfirmDialog';
import Toolbar from '../Toolbar';
import NoteDialog from './NoteDialog';

/** What a manager can do with an open violation. */
export default function RecordActions({ violation: { id, number, status, amount_due_cents } }) {
  const [act] = useActOnViolationMutation();
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  const due = formatMoney(amount_due_cents);

  // A dialog outlasts the open status, to say why it was refused when someone else acted first.
  return (
    <>
      {status === 'open' ? (
        <Toolbar>
          <Button title="Mark paid" icon="cash-outline" onPress={() => setDialog('pay')} style={styles.main} />
          <Button title="Void" icon="ban-outline" variant="danger" onPress={() => setDialog('void')} />
        </Toolbar>
      ) : null}
      <ConfirmDialog
        visible={dialog === 'pay'}
        title={`Take ${due} in cash?`}
        message={`${number} will be marked paid. This cannot be undone.`}
        confirmTitle={`Record ${due} received`}
        onConfirm={() => act({ id, action: 'cash-payment', amount_cents: amount_due_cents }).unwrap()}
        onClose={close}
      />
      {dialog === 'void' ? (
        <NoteDialog
          title={`Void ${number}?`}
          message="Nothing will be owed on it. This cannot be undone."
          name="reason"
          label="Reason"
          schema={voidRequest}
          saveTitle="Void this violation"
          request={{ id, action: 'void' }}
          onClose={close}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  main: { flexGrow: 1 },
});
