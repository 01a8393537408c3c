import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { ROOT } from './run.js';

const NOT_SOURCE = /^(\..*|node_modules|dist|tests?|ios|android|coverage)$/;

function* sourceFiles(relative) {
  const full = path.join(ROOT, relative);
  if (!fs.statSync(full).isDirectory()) return yield relative;
  for (const name of fs.readdirSync(full).sort()) {
    if (!NOT_SOURCE.test(name)) yield* sourceFiles(path.join(relative, name));
  }
}

/**
 * Records what an output was made from. It goes by content, since a checkout or a copy changes files' times.
 * `facts` are inputs other than files.
 */
export function stampOf(file, sources, facts) {
  const hash = createHash('sha256').update(JSON.stringify(facts));
  for (const name of sources.flatMap((source) => [...sourceFiles(source)])) {
    hash.update(`\0${name}\0`).update(fs.readFileSync(path.join(ROOT, name)));
  }
  const digest = hash.digest('hex');
  return {
    isCurrent: () => fs.existsSync(file) && fs.readFileSync(file, 'utf8') === digest,
    save: () => fs.writeFileSync(file, digest),
  };
}
