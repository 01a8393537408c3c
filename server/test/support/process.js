// The app's Jest tests load this as CommonJS, so it must not use import.meta.
import { freePorts, removeFolder, scratchFolder, startService } from '../../../scripts/lib/services.js';
import { client } from './client.js';
import { SECRETS } from './secrets.js';

const folders = [];
process.once('exit', () => folders.forEach(removeFolder));

/** An empty folder that lasts as long as this process. */
export function folderFor(name) {
  folders.push(scratchFolder(name));
  return folders.at(-1);
}

export const healthOf = async (url) => (await client({ url }).call('GET', '/health')).status;

/**
 * Runs a server on a free loopback port, with no settings but the tests' secrets and those given, until it answers.
 * It can be stopped or killed, and then started again on the same port and data.
 */
export async function startProcess([program, ...args], settings) {
  const [PORT] = await freePorts(1);
  const url = `http://127.0.0.1:${PORT}`;
  // Away from the checkout, a developer's .env is not read.
  const folder = folderFor('server');
  const env = { PATH: process.env.PATH, ...SECRETS, PORT, DATA_DIR: folder, ...settings };
  const launch = () => startService(program, args, { env, cwd: folder, isReady: () => healthOf(url) });
  let service = await launch();
  return {
    url,
    env,
    folder,
    pid: () => service.pid,
    output: () => service.output(),
    stop: (signal) => service.stop(signal),
    async startAgain() {
      service = await launch();
    },
  };
}
