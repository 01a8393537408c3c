import { Worker } from 'node:worker_threads';

const THREAD = new URL('./analysisThread.js', import.meta.url);

const waiting = new Map();
let worker;
let lastId = 0;

function settle({ id, result, error }) {
  const { resolve, reject } = waiting.get(id);
  waiting.delete(id);
  if (waiting.size === 0) worker?.unref();
  if (error) reject(error);
  else resolve(result);
}

function startWorker() {
  const started = new Worker(THREAD, { execArgv: [], resourceLimits: { maxYoungGenerationSizeMb: 8 } });
  return started.on('message', settle).on('error', (error) => {
    worker = undefined;
    for (const id of waiting.keys()) settle({ id, error });
  });
}

/**
 * Analyses a shift's records on another thread, since a long shift takes tens of milliseconds that plate lookups
 * must not wait for. Gives `{tallies, hours}`, and the whole reply as `routeJson` when `withRoute` is set.
 */
export function analyse(records, withRoute) {
  worker ??= startWorker();
  worker.ref();
  return new Promise((resolve, reject) => {
    lastId += 1;
    waiting.set(lastId, { resolve, reject });
    worker.postMessage({ id: lastId, records, withRoute });
  });
}
