// Shared with the app's Jest tests, which load it as CommonJS: it must not use import.meta.
import path from 'node:path';
import { removeFolder } from '../../scripts/lib/services.js';
import { startProcess } from '../../server/test/support/process.js';

export { until as eventually } from '../../server/test/support/waiting.js';

/** The real server with an empty database. Stopping removes its data, since Jest runs no exit handlers. */
export async function spawnServer(root, settings) {
  const server = await startProcess([process.execPath, path.join(root, 'server', 'index.js')], settings);
  return { ...server, stop: () => server.stop().then(() => removeFolder(server.folder)) };
}
