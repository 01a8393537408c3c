// Shared with the app's Jest tests, which load it as CommonJS: it must not use import.meta.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';

export const SETUP_TOKEN = 'set-up-token-of-the-tests';

/** Waits until `check` gives something truthy without throwing, and returns it. */
export async function eventually(check, timeout = 45_000) {
  const deadline = performance.now() + timeout;
  for (;;) {
    let failure = new Error(`Never became true: ${check}`);
    try {
      const result = await check();
      if (result) return result;
    } catch (error) {
      failure = error;
    }
    if (performance.now() > deadline) throw failure;
    await new Promise((resolve) => setTimeout(resolve, 50));
  }
}

async function freePort() {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await new Promise((resolve) => probe.close(resolve));
  return port;
}

/** Starts the real server on a free port with an empty database. None of the developer's settings reach it. */
export async function spawnServer(root, settings = {}) {
  const dataDir = await fs.mkdtemp(path.join(os.tmpdir(), 'lotwarden-test-'));
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const env = { PATH: process.env.PATH, PORT: String(port), DATA_DIR: dataDir, SETUP_TOKEN, ...settings };
  const child = spawn(process.execPath, [path.join(root, 'server', 'index.js')], { cwd: dataDir, env });
  const exited = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));

  async function stop() {
    child.kill('SIGKILL');
    await exited;
    await fs.rm(dataDir, { recursive: true, force: true });
  }

  const send = globalThis.directFetch ?? fetch;
  await eventually(async () => child.exitCode !== null || (await send(`${url}/health`)).ok).catch(() => child.kill());
  if (child.exitCode !== null || child.killed) throw new Error(`The server did not start:\n${output}`);
  return { url, dataDir, stop, output: () => output };
}
