import { formatMoney } from '@lotwarden/rules/money.js';
import { formatMoment } from '@lotwarden/rules/time.js';
import { useOutletContext } from 'react-router';
import Bill from '../components/Bill.jsx';
import Button from '../components/Button.jsx';
import Facts from '../components/Facts.jsx';
import Notice from '../components/Notice.jsx';
import Page from '../components/Page.jsx';
import Standing from '../components/Standing.jsx';
import TicketPhoto from '../components/TicketPhoto.jsx';
import { pageAddress } from '../utils/api.js';

const DECISIONS = { upheld: 'Your dispute was reviewed: the ticket stands', dismissed: "The reviewer's note" };

export default function TicketPage() {
  const { slug, operator, token, ticket } = useOutletContext();
  const { dispute, photos } = ticket;
  const details = [
    ['Violation', ticket.type_label],
    ['Place', ticket.lot_name],
    ['Issued', formatMoment(ticket.issued_at, operator.timezone)],
    ['Plate', ticket.no_plate ? 'No plate' : `${ticket.plate} (${ticket.state})`],
    ['Vehicle', [ticket.color, ticket.make].filter(Boolean).join(' ')],
    ['Printed as', ticket.temp_number],
  ];

  return (
    <Page title={`Ticket ${ticket.number}`}>
      <Standing ticket={ticket} timezone={operator.timezone} />
      {dispute?.review_note && <Notice title={DECISIONS[dispute.status]}>{dispute.review_note}</Notice>}
      <Bill ticket={ticket} />
      {ticket.overpaid_cents > 0 && (
        <Notice title={`You paid ${formatMoney(ticket.overpaid_cents)} more than you owe`}>
          If it has not been refunded yet, contact {operator.name} and quote the ticket number.
        </Notice>
      )}
      {ticket.receipt && (
        <Button look="secondary" to="../receipt">
          See your receipt
        </Button>
      )}
      {ticket.status === 'open' && (
        <div className="stack stack-tight">
          {ticket.can_pay ? (
            <Button to="../pay">Pay {formatMoney(ticket.amount_due_cents)}</Button>
          ) : (
            <Notice title="How to pay">
              {operator.payment_instructions || `Contact ${operator.name} and quote the ticket number.`}
            </Notice>
          )}
          {ticket.can_dispute && (
            <Button look="secondary" to="../dispute">
              Dispute this ticket
            </Button>
          )}
        </div>
      )}
      <section>
        <h2>Details</h2>
        <Facts rows={details} />
      </section>
      <section className="stack stack-tight">
        <h2>Photos</h2>
        {photos.length === 0 && <p className="soft">No photos have arrived for this ticket yet.</p>}
        <div className="photos">
          {photos.map(({ id, url }, index) => (
            <TicketPhoto key={id} url={url} token={token} label={`Officer's photo ${index + 1} of ${photos.length}`} />
          ))}
        </div>
      </section>
      <Button look="quiet" to={pageAddress(slug)}>
        Find another ticket
      </Button>
    </Page>
  );
}
