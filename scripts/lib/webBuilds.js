import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { npm, ROOT, step } from './run.js';
import { stampOf } from './stamp.js';

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const BUILDS = {
  app: {
    title: 'Build the staff app',
    workspace: 'mobile',
    command: (output) => ['expo', 'export', '--platform', 'web', '--output-dir', output],
    // A base address in the phone bundles would break their asset paths, so only this export is given one.
    env: { ...EXPO_ENV, WEB_BASE_URL: '/app' },
  },
  portal: {
    title: 'Build the portal',
    workspace: 'client',
    command: (output) => ['vite', 'build', '--base', '/portal-assets/', '--outDir', output, '--emptyOutDir'],
  },
};

const COMPRESSIBLE = /\.(js|css|json|svg|ttf|otf|ico)$/;
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 10 } };

async function precompress(folder) {
  const names = (await fs.readdir(folder, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile() && COMPRESSIBLE.test(entry.name))
    .map((entry) => path.join(entry.parentPath, entry.name));
  await Promise.all(
    names.map(async (file) => {
      const bytes = await fs.readFile(file);
      await fs.writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes, { level: 9 }));
      await fs.writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, BROTLI));
    }),
  );
}

/** Builds aside and then swaps, so that a failed or interrupted build leaves the last good one in place. */
async function replaceBuild({ workspace, command, env }, dist) {
  const cache = path.join(ROOT, 'node_modules', '.cache');
  await fs.mkdir(cache, { recursive: true });
  const draft = await fs.mkdtemp(path.join(cache, `${workspace}-`));
  const output = path.join(draft, 'dist');
  try {
    // The tools' output goes to standard error, because `npm pack` prints its result on standard output.
    await npm(['exec', '--no', '--global=false', '--', ...command(output)], {
      cwd: path.join(ROOT, workspace),
      env: { ...env, NODE_ENV: 'production' },
      stdio: ['ignore', 2, 2],
    });
    await precompress(output);
    await fs.rm(dist, { recursive: true, force: true });
    await fs.rename(output, dist);
  } finally {
    await fs.rm(draft, { recursive: true, force: true });
  }
}

/** Builds those of the named web apps that are missing or older than their sources. */
export async function ensureBuilt(names = Object.keys(BUILDS)) {
  const bundledSettings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  for (const name of names) {
    if (!Object.hasOwn(BUILDS, name)) throw new Error(`There is no build named "${name}". Choose app or portal.`);
    const build = BUILDS[name];
    const dist = path.join(ROOT, build.workspace, 'dist');
    const sources = [build.workspace, 'rules', 'package-lock.json', 'scripts/lib/webBuilds.js'];
    const stamp = stampOf(path.join(dist, '.stamp'), sources, bundledSettings.sort());
    if (stamp.isCurrent()) continue;
    await step(build.title, () => replaceBuild(build, dist));
    stamp.save();
  }
}
