import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { ROOT } from '../../../../scripts/lib/run.js';
import { folderFor } from './serverProcess.js';

export const FIXTURES = path.join(ROOT, 'server/test/fixtures');

/** Runs the `lotwarden` command with no settings but those given. */
export const lotwarden = (env, ...args) =>
  promisify(execFile)(process.execPath, [path.join(ROOT, 'server/cli/lotwarden.js'), ...args], {
    env,
    cwd: folderFor('cwd'),
  });
