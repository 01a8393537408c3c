import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a program with its output shown, and rejects unless it succeeds. */
export async function run(program, args, { cwd = ROOT, env, stdio = 'inherit' } = {}) {
  const child = spawn(program, args, { cwd, env: { ...process.env, ...env }, stdio });
  const [code, signal] = await once(child, 'exit');
  if (code !== 0) throw new Error(`"${[program, ...args].join(' ')}" ended with ${signal ?? `code ${code}`}.`);
}

/** Inside an npm script this uses the npm that is running, which needs no shell on Windows. */
export function npm(args, options) {
  const cli = process.env.npm_execpath;
  return cli?.endsWith('npm-cli.js') ? run(process.execPath, [cli, ...args], options) : run('npm', args, options);
}

/** Announces a piece of work and says that it goes on, since compilers can stay silent for a minute. */
export async function step(title, work) {
  const started = Date.now();
  const seconds = () => Math.round((Date.now() - started) / 1000);
  console.error(`\n▸ ${title}`);
  const heartbeat = setInterval(() => console.error(`  ${title}: still working (${seconds()} s)`), 30_000);
  try {
    const result = await work();
    console.error(`✔ ${title} (${seconds()} s)`);
    return result;
  } finally {
    clearInterval(heartbeat);
  }
}

/** Runs a script's body. A failure is one line and an exit code: the tool that failed has printed the detail. */
export function main(body) {
  body().catch((error) => {
    console.error(`✖ ${error.message}`);
    process.exitCode = 1;
  });
}
