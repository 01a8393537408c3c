import { readFile } from 'node:fs/promises';
import { program } from 'commander';
import { z } from 'zod';
import { startSimulator } from './demo/simulator.js';

const accounts = z.array(z.looseObject({ email: z.string(), password: z.string() })).min(1);

program
  .name('npm run simulate --')
  .description(
    'Sends officers on patrol through the API. Their shifts and tickets are real records: use a trial server.',
  )
  .argument('<url>', "the server's address")
  .argument('<officers>', 'a JSON file: [{"email": ..., "password": ...}]')
  .parse();

const [url, file] = program.args;
try {
  const officers = accounts.parse(JSON.parse(await readFile(file, 'utf8')));
  const simulator = startSimulator({ url, officers });
  process.once('SIGINT', simulator.stop);
  console.log(`Simulating ${officers.length} officers. Press Ctrl+C to stop.`);
} catch (error) {
  program.error(`${file}: ${error instanceof z.ZodError ? z.prettifyError(error) : error.message}`);
}
