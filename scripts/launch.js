// node scripts/launch.js <command>: installs and builds whatever is missing or stale, then runs `lotwarden <command>`.
import { ensureInstalled } from './lib/install.js';
import { main } from './lib/run.js';
import { ensureBuilt } from './lib/webBuilds.js';

main(async () => {
  await ensureInstalled();
  await ensureBuilt();
  await import('../server/cli/lotwarden.js');
});
