import { readFile } from 'node:fs/promises';
import { program } from 'commander';
import { z } from 'zod';
import { analyseShift } from '#rules/tracking/analyseShift.js';
import { sampleFixes } from '#rules/tracking/sampler.js';

const traceFile = z.object({
  name: z.string().optional(),
  fixes: z.array(z.looseObject({ recorded_at: z.iso.datetime({ offset: true }) })).min(1),
});

/** Passes raw fixes through the phone's sampler and the server's figures, as one shift from first fix to last. */
function replay(fixes) {
  const times = fixes.map((fix) => Date.parse(fix.recorded_at)).sort((a, b) => a - b);
  const [started_at, ended_at] = [times[0], times.at(-1)].map((time) => new Date(time).toISOString());
  const { pings } = sampleFixes(null, fixes);
  return analyseShift({ shift: { started_at, ended_at }, pings, now: times.at(-1) }).figures;
}

program
  .name('npm run -s replay --')
  .description('Prints the figures of recorded GPS traces, a line of JSON for each.')
  .argument('<files...>', 'JSON files: {name, fixes: [{lat, lng, accuracy_m, recorded_at}]}')
  .parse();

for (const file of program.args) {
  try {
    const { name = file, fixes } = traceFile.parse(JSON.parse(await readFile(file, 'utf8')));
    console.log(JSON.stringify({ name, ...replay(fixes) }));
  } catch (error) {
    program.error(`${file}: ${error instanceof z.ZodError ? z.prettifyError(error) : error.message}`);
  }
}
