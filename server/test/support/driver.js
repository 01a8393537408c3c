import { client, form } from './client.js';
import { sendPayment } from './webhook.js';

export const DRIVER_EMAIL = 'driver@example.com';

/** The holder of a new ticket, who has found it on the portal, and the staff who deal with it. */
export async function newDriver(server, op, fields) {
  const violation = await op.cite(fields);
  const portal = `/portal/${op.slug}`;
  const typed = { number: violation.number, plate: violation.plate ?? violation.find_code };
  const holder = client(server, (await client(server).post(`${portal}/find`, typed, 200)).access_token);
  const record = () => op.manager.get(`/violations/${violation.id}`);

  async function pay(amount_cents) {
    await sendPayment(server, violation, amount_cents);
    return record();
  }

  return {
    violation,
    holder,
    record,
    pay,
    view: () => holder.get(`${portal}/violation`),
    checkout: (status = 201) => holder.post(`${portal}/checkout`, { email: DRIVER_EMAIL }, status),
    dispute: (extra, status = 201) =>
      holder.post(
        `${portal}/dispute`,
        form({ email: DRIVER_EMAIL, reason: 'I had paid in the app that day.', ...extra }),
        status,
      ),
    review: async (decision) =>
      op.manager.post(`/disputes/${(await record()).dispute.id}/review`, { decision, note: 'We checked.' }, 200),
    /** Moves the server's clock to that long after the first due date. */
    waitUntilDue: (offset) => server.clock.advance(Date.parse(violation.due_at) + offset - server.clock.now()),
  };
}
