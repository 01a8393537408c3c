import { formatMoney } from '@lotwarden/rules/money.js';
import { formatMoment } from '@lotwarden/rules/time.js';
import { useOutletContext } from 'react-router';
import AwaitingPayment from '../components/AwaitingPayment.jsx';
import Button from '../components/Button.jsx';
import Facts from '../components/Facts.jsx';
import Page from '../components/Page.jsx';
import Standing from '../components/Standing.jsx';

/** Where the checkout returns to. Arriving here proves nothing: the receipt shows only once the webhook has come. */
export default function ReceiptPage() {
  const { operator, ticket, reload } = useOutletContext();
  const { receipt } = ticket;
  if (!receipt) return <AwaitingPayment onCheck={reload} />;

  const rows = [
    ['Paid to', operator.name],
    ['Ticket', ticket.number],
    ['Date', formatMoment(receipt.paid_at, operator.timezone)],
    ['Reference', receipt.provider_ref],
    ['Amount paid', formatMoney(receipt.amount_cents)],
  ];
  return (
    <Page title="Your receipt" lead="Thank you. A copy goes to your email.">
      <Standing ticket={ticket} timezone={operator.timezone} />
      <Facts rows={rows} hasTotal />
      <div className="stack stack-tight">
        <Button look="secondary" onClick={() => window.print()}>
          Print receipt
        </Button>
        <Button look="quiet" to="../ticket">
          Back to the ticket
        </Button>
      </div>
    </Page>
  );
}
