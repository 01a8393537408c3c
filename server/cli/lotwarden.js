#!/usr/bin/env node
import fs from 'node:fs';
import { program } from 'commander';
import dotenv from 'dotenv';
import { explain } from './explain.js';

dotenv.config({ quiet: true });

const { version, description } = JSON.parse(fs.readFileSync(new URL('../../package.json', import.meta.url)));

// Commands load on use, so that --help is instant.
const command =
  (file, name) =>
  async (...args) =>
    (await import(file))[name](...args);

program.name('lotwarden').description(description).version(version).showHelpAfterError();
program.addHelpText('after', '\nSettings come from the environment and from ./.env: see docs/going-live.md.');

program
  .command('start')
  .description('serve the API, the staff app and the portal')
  .action(async () => (await import('../serve.js')).serve());
program
  .command('demo')
  .description('serve a sample operator with simulated officers, apart from your own data')
  .option('--data <folder>', 'where the sample data is kept', 'demo-data')
  .action(command('./runDemo.js', 'runDemo'));
program
  .command('backup')
  .description('write all data and files to one archive; the server can keep running')
  .argument('[archive]', 'the file to write (default: lotwarden-<date and time>.tar.gz)')
  .action(command('./maintenance.js', 'runBackup'));
program
  .command('restore')
  .description('load an archive into an empty SQLite or PostgreSQL database')
  .argument('<archive>', 'a file written by "lotwarden backup"')
  .action(command('./maintenance.js', 'runRestore'));
program
  .command('reset-password')
  .description('print a one-time link that lets a locked-out user choose a new password')
  .argument('<email>', "the user's email address")
  .action(command('./maintenance.js', 'runResetPassword'));

program.parseAsync().catch((error) => {
  console.error(`lotwarden: ${explain(error)}`);
  process.exit(1);
});
