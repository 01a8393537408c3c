import { explain } from './cli/explain.js';
import { startServer } from './start.js';

/** Runs the server as this process's job: prints where it is, and stops gracefully on a signal. */
export async function serve(env = process.env) {
  let server;
  try {
    server = await startServer({ env });
  } catch (error) {
    console.error(`Lotwarden cannot start.\n${explain(error)}`);
    process.exit(1);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.stop().then(() => process.exit(0)));
  console.log(`Lotwarden is running at ${server.context.baseUrl()}/app`);
  if (server.setupLink) console.log(`Set up your operator with this one-time link: ${server.setupLink}`);
  return server;
}
