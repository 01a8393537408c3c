// Writes this release's archive, and what it must restore to, for every later release's tests to open.
import fs from 'node:fs';
import path from 'node:path';
import { FIXTURES, lotwarden } from '../server/test/faults/support/lotwarden.js';
import { SERVER_COMMAND } from '../server/test/faults/support/serverProcess.js';
import { keepWorking, operatorAtWork } from '../server/test/faults/support/work.js';
import { startProcess } from '../server/test/support/process.js';
import { main, ROOT } from './lib/run.js';

const { version } = JSON.parse(fs.readFileSync(path.join(ROOT, 'package.json')));

main(async () => {
  const server = await startProcess(SERVER_COMMAND);
  try {
    const operator = await operatorAtWork(server);
    const acknowledged = await keepWorking(operator, () => server).finish();
    const archive = path.join(FIXTURES, `${version}.tar.gz`);
    fs.mkdirSync(FIXTURES, { recursive: true });
    fs.rmSync(archive, { force: true });
    console.log((await lotwarden(server.env, 'backup', archive)).stdout);
    fs.writeFileSync(
      archive.replace('.tar.gz', '.json'),
      `${JSON.stringify({ signIn: operator.signIn, acknowledged }, null, 2)}\n`,
    );
  } finally {
    await server.stop();
  }
});
