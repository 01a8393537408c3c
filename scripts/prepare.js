// npm runs this before it packs, installs from a git URL, or finishes an install: the package ships both web apps built.
import { ensureLibraries } from './lib/install.js';
import { main } from './lib/run.js';
import { ensureBuilt } from './lib/webBuilds.js';

const { npm_config_global, npm_config_install_links, _PACOTE_NO_PREPARE_: isFromGit } = process.env;

main(async () => {
  // Otherwise npm reports success, but leaves only a link to a temporary clone that it then deletes.
  if (isFromGit && npm_config_global === 'true' && npm_config_install_links !== 'true') {
    throw new Error('To install globally from a git URL, npm needs one more flag: --install-links.');
  }
  await ensureLibraries();
  await ensureBuilt();
});
