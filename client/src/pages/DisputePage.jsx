import { REASON_LENGTH, disputeRequest } from '@lotwarden/rules/schemas/disputes.js';
import { useState } from 'react';
import { Navigate, useOutletContext } from 'react-router';
import EmailField from '../components/EmailField.jsx';
import Field from '../components/Field.jsx';
import FormActions from '../components/FormActions.jsx';
import ImageChooser from '../components/ImageChooser.jsx';
import Page from '../components/Page.jsx';
import { useDraft } from '../hooks/useDraft.js';
import { useSubmit } from '../hooks/useSubmit.js';
import { useTicketPost } from '../hooks/useTicketPost.js';

const BLANK = { email: '', reason: '' };
const count = (number) => number.toLocaleString('en-US');

export default function DisputePage() {
  const { ticket, setTicket } = useOutletContext();
  const post = useTicketPost();
  const [values, setValues] = useDraft(`dispute.${ticket.number}`, BLANK);
  const [images, setImages] = useState([]);

  async function send(fields) {
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    images.forEach((image) => body.append('images', image));
    setTicket((await post('/dispute', body)).violation);
    setValues(BLANK);
  }
  const form = useSubmit({ schema: disputeRequest, values, setValues, send });

  if (!ticket.can_dispute) return <Navigate to="../ticket" replace />;
  const written = count([...values.reason.trim()].length);
  return (
    <Page
      title="Dispute this ticket"
      lead={`Ticket ${ticket.number}. You can dispute it once, so include everything that helps. You don't pay during the review.`}
    >
      <form className="stack" noValidate onSubmit={form.onSubmit}>
        <EmailField hint="We send the decision here." {...form.field('email')} />
        <Field
          as="textarea"
          rows={6}
          label="Why is the ticket wrong?"
          hint={`${REASON_LENGTH.min} to ${count(REASON_LENGTH.max)} characters. You have written ${written}.`}
          {...form.field('reason')}
        />
        <ImageChooser images={images} onChange={setImages} />
        <FormActions form={form} label="Send dispute" busyLabel="Sending…" />
      </form>
    </Page>
  );
}
