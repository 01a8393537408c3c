import { checkoutRequest } from '@lotwarden/rules/schemas/portal.js';
import { Navigate, useOutletContext } from 'react-router';
import Bill from '../components/Bill.jsx';
import EmailField from '../components/EmailField.jsx';
import FormActions from '../components/FormActions.jsx';
import Notice from '../components/Notice.jsx';
import Page from '../components/Page.jsx';
import { useDraft } from '../hooks/useDraft.js';
import { useSubmit } from '../hooks/useSubmit.js';
import { useTicketPost } from '../hooks/useTicketPost.js';

export default function PayPage() {
  const { operator, ticket } = useOutletContext();
  const post = useTicketPost();
  const [values, setValues] = useDraft(`pay.${ticket.number}`, { email: '' });
  const send = async (body) => window.location.assign((await post('/checkout', body)).url);
  const form = useSubmit({ schema: checkoutRequest, values, setValues, send });

  if (!ticket.can_pay) return <Navigate to="../ticket" replace />;
  const lead = `Ticket ${ticket.number}.${ticket.can_dispute ? " Once it is paid, you can't dispute it." : ''}`;
  return (
    <Page title="Pay by card" lead={lead}>
      <Bill ticket={ticket} />
      {operator.takes_test_cards && (
        <Notice title="Trial server">The checkout takes test cards only, and no money moves.</Notice>
      )}
      <form className="stack" noValidate onSubmit={form.onSubmit}>
        <EmailField hint="We send your receipt here." {...form.field('email')} />
        <FormActions form={form} label="Continue to checkout" busyLabel="Opening the checkout…" />
      </form>
    </Page>
  );
}
