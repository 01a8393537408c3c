import { HOUR, SECOND, toInstant } from '#rules/time.js';
import { settle } from './staging.js';

export const IMPORT_JOB = 'finish imports';
// Short, because a stop of the server waits for a job that is running.
const SPELL = 2 * SECOND;
const ABANDONED_AFTER = HOUR;

export async function finishImports(context) {
  const abandoned = toInstant(context.now() - ABANDONED_AFTER);
  const unfinished = await context.db
    .selectFrom('imports')
    .selectAll()
    .where((where) => where('accepted_at', 'is not', null).or('created_at', '<', abandoned))
    .orderBy('accepted_at')
    .execute();
  const deadline = Date.now() + SPELL;
  const report = (err) => context.log.error({ err }, 'An import could not be finished');
  for (const staged of unfinished) await settle(context, staged, deadline).catch(report);
  if (Date.now() >= deadline) context.jobs.nudge(IMPORT_JOB);
}

export const jobs = [{ name: IMPORT_JOB, everyMs: 30 * SECOND, run: finishImports }];
