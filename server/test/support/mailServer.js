import { once } from 'node:events';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { DRIVER_EMAIL } from './driver.js';

/**
 * A real SMTP server on loopback. `recipients` lists every mail that it took. `tries` and `delivered` are about mail to
 * the driver, whose first `refusals` it turns away.
 */
export async function startMailServer(t, { refusals = 0 } = {}) {
  const seen = { recipients: [], tries: 0, delivered: [] };
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, _session, done) {
      const message = await PostalMime.parse(Buffer.concat(await stream.toArray()));
      const [{ address }] = message.to;
      if (address === DRIVER_EMAIL) {
        seen.tries += 1;
        if (seen.tries <= refusals) return done(Object.assign(new Error('Try later'), { responseCode: 451 }));
        seen.delivered.push(message);
      }
      seen.recipients.push(address);
      done();
    },
  });
  // A sender that is killed resets its connection.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  t.after(() => smtp.close());
  return Object.assign(seen, { url: `smtp://127.0.0.1:${smtp.server.address().port}` });
}
