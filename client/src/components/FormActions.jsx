import Button from './Button.jsx';
import Notice from './Notice.jsx';

/** The foot of a form about a ticket: the server's refusal, the main action and the way back. */
export default function FormActions({ form, label, busyLabel }) {
  return (
    <>
      {form.failure && <Notice tone="error">{form.failure.message}</Notice>}
      <div className="stack stack-tight">
        <Button type="submit" isBusy={form.isSending}>
          {form.isSending ? busyLabel : label}
        </Button>
        <Button look="quiet" to="../ticket">
          Back to the ticket
        </Button>
      </div>
    </>
  );
}
