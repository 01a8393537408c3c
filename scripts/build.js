// node scripts/build.js [app|portal]: builds the web apps that are missing or stale.
import { main } from './lib/run.js';
import { ensureBuilt } from './lib/webBuilds.js';

const names = process.argv.slice(2);
main(() => ensureBuilt(names.length > 0 ? names : undefined));
