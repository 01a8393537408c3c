import { once } from 'node:events';
import { createFiles } from './adapters/files/index.js';
import { createMail } from './adapters/mail/index.js';
import { createPayment } from './adapters/payment/index.js';
import { createApp } from './app.js';
import { openDatabase } from './db/index.js';
import { migrate } from './db/migrate.js';
import { loadSecrets } from './db/secrets.js';
import { loadFromFeatures, loadRoutes } from './features/index.js';
import { setupLink } from './features/operators/index.js';
import { createHttpServer } from './http/httpServer.js';
import { createSockets } from './http/sockets.js';
import { createBackground, scheduleJobs } from './jobs.js';
import { createLog } from './log.js';
import { readSettings } from './settings.js';

const STOP_GRACE_MS = 15_000;

function addressOf(server) {
  const { address, port } = server.address();
  const host = ['0.0.0.0', '::'].includes(address) ? '127.0.0.1' : address;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

/** Lets requests under way finish, then closes their connections. */
async function drain(server, io) {
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), STOP_GRACE_MS);
  await io.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

/** `setupLink` is null once an operator exists. */
export async function startServer({ env = process.env, now = Date.now } = {}) {
  const settings = readSettings(env);
  const log = createLog(settings);
  const adapters = { files: createFiles(settings), mail: createMail(settings), payment: await createPayment(settings) };
  const { db, engine, pool } = openDatabase(settings);
  await migrate(db);

  const background = createBackground(log);
  const context = {
    db,
    engine,
    now,
    settings,
    log,
    ...adapters,
    secrets: await loadSecrets(db, settings),
    background: background.add,
    baseUrl: () => settings.PUBLIC_URL ?? url,
  };
  const workers = await loadFromFeatures('jobs.js');
  const server = createHttpServer(createApp(context, await loadRoutes()));
  context.io = createSockets(server, context, pool);
  await once(server.listen(settings.PORT, settings.HOST), 'listening');
  const url = addressOf(server);
  context.jobs = scheduleJobs(
    context,
    workers.flatMap((worker) => worker.jobs ?? []),
  );
  const stopWorkers = workers.map((worker) => worker.start?.(context));

  async function shutDown() {
    context.jobs.stop();
    await drain(server, context.io);
    await Promise.all(stopWorkers.map((stop) => stop?.()));
    await background.finish();
    await db.destroy();
  }
  let stopping;
  return { url, context, setupLink: await setupLink(context), stop: () => (stopping ??= shutDown()) };
}
