import { reviewRequest } from '@lotwarden/rules/schemas/disputes.js';
import { useReviewDisputeMutation } from '../../store/disputes';
import Field from '../form/Field';
import FormDialog from '../office/FormDialog';
import Text from '../Text';
import { DECISIONS } from './decisions';

export default function DecisionDialog({ dispute, decision, onClose }) {
  const [review] = useReviewDisputeMutation();
  const { action, effect } = DECISIONS[decision];
  return (
    <FormDialog
      title={action}
      schema={reviewRequest}
      defaults={{ decision, note: '' }}
      saveTitle={decision === 'upheld' ? 'Uphold and email the driver' : 'Dismiss and email the driver'}
      onSave={(values) => review({ id: dispute.id, ...values }).unwrap()}
      onClose={onClose}
    >
      {(form) => (
        <>
          <Text>{effect}</Text>
          <Field
            form={form}
            name="note"
            label="Note to the driver"
            hint={`The driver reads this, in an email to ${dispute.email} and on the portal.`}
            multiline
          />
        </>
      )}
    </FormDialog>
  );
}
