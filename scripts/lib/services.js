import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const START_LIMIT_MS = 120_000;

export const scratchFolder = (name) => fs.mkdtempSync(path.join(os.tmpdir(), `lotwarden-${name}-`));
export const removeFolder = (folder) => fs.rmSync(folder, { recursive: true, force: true, maxRetries: 5 });

/** Distinct loopback ports that were free a moment ago. */
export async function freePorts(count) {
  const probes = Array.from({ length: count }, () => net.createServer().listen(0, '127.0.0.1'));
  await Promise.all(probes.map((probe) => once(probe, 'listening')));
  const ports = probes.map((probe) => probe.address().port);
  await Promise.all(probes.map((probe) => once(probe.close(), 'close')));
  return ports;
}

/** Starts a program that never outlives this one, and resolves once `isReady` holds. */
export async function startService(program, args, { isReady, lastSignal = 'SIGKILL', ...options }) {
  const child = spawn(program, args, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  const exited = once(child, 'exit');
  const end = () => child.kill(lastSignal);
  process.once('exit', end);
  child.once('exit', () => process.off('exit', end));

  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => (output = (output + text).slice(-1e5)));

  const deadline = Date.now() + START_LIMIT_MS;
  while (!(await isReady().catch(() => false))) {
    if (child.exitCode !== null || child.signalCode !== null || Date.now() > deadline) {
      end();
      throw new Error(`${path.basename(program)} did not start:\n${output.slice(-2000)}`);
    }
    await sleep(100);
  }
  return {
    pid: child.pid,
    output: () => output,
    /** Resolves to the exit code, or to null when the signal ended it. */
    async stop(signal = lastSignal) {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
