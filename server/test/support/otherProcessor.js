/** A payment adapter for a processor with its own address, header and event shape. */
export default function create() {
  return {
    async createCheckout(violationId, amountCents, { email, returnUrl }) {
      if (email.startsWith('outage@')) throw new Error('The processor is down');
      return `https://pay.example.test/?${new URLSearchParams({ violationId, amountCents, returnUrl })}`;
    },
    async readWebhook({ headers, body }) {
      if (headers['processor-key'] !== 'agreed') throw new Error('Wrong key');
      const { type, id, amount, ticket } = JSON.parse(body);
      return type === 'paid' ? { provider_ref: id, amount_cents: amount, violation_id: ticket } : null;
    },
  };
}
