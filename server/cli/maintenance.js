import fs from 'node:fs';
import path from 'node:path';
import { createFiles } from '../adapters/files/index.js';
import { backup } from '../backup/backup.js';
import { restore } from '../backup/restore.js';
import { hasRows } from '../db/bulk.js';
import { openDatabase } from '../db/index.js';
import { migrate } from '../db/migrate.js';
import { passwordLinkFor } from '../features/accounts/index.js';
import { readSettings } from '../settings.js';
import { describeTotals, withProgress } from './progress.js';

async function withStores(work, options) {
  const settings = readSettings(process.env);
  const { db } = openDatabase(settings, options);
  try {
    return await work({ settings, db, files: createFiles(settings), migrate: (name) => migrate(db, name) });
  } finally {
    await db.destroy();
  }
}

const datedName = () => `lotwarden-${new Date().toISOString().slice(0, 19).replaceAll(':', '-')}.tar.gz`;

export async function runBackup(file = datedName()) {
  if (fs.existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  if (!fs.existsSync(path.dirname(file))) throw new Error(`There is no folder ${path.dirname(file)}. Make it first.`);
  const totals = await withStores((stores) => withProgress('Backing up…', (report) => backup(stores, file, report)), {
    readonly: true,
  });
  console.log(`Wrote ${describeTotals(totals)} to ${file}.`);
}

export async function runRestore(file) {
  if (!fs.existsSync(file)) throw new Error(`There is no file ${file}.`);
  const totals = await withStores((stores) => withProgress('Restoring…', (report) => restore(stores, file, report)));
  console.log(`Restored ${describeTotals(totals)}. Start the server with "lotwarden start".`);
}

export async function runResetPassword(email) {
  const link = await withStores(async ({ db, settings }) => {
    if (!(await hasRows(db, 'users'))) throw new Error('There are no users here. Check DATA_DIR and DATABASE_URL.');
    const baseUrl = () => settings.PUBLIC_URL ?? `http://127.0.0.1:${settings.PORT}`;
    return passwordLinkFor({ db, now: Date.now, baseUrl }, email);
  });
  console.log(`Open this link to choose a new password. It works once.\n${link}`);
}
