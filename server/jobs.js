/** Work that goes on outside requests. A stop waits for it. */
export function createBackground(log) {
  const running = new Set();
  function add(promise) {
    const task = promise
      .catch((err) => log.error({ err }, 'background work failed'))
      .finally(() => running.delete(task));
    running.add(task);
    return task;
  }
  return { add, finish: () => Promise.all(running) };
}

/** Runs each job now and then `everyMs` after it last ended. A nudge runs it without that wait. */
export function scheduleJobs(context, jobs) {
  const states = new Map(jobs.map((job) => [job.name, { job }]));
  let isStopped = false;

  async function run(state) {
    if (isStopped || !state) return;
    state.isWanted = state.isRunning;
    if (state.isRunning) return;
    clearTimeout(state.timer);
    state.isRunning = true;
    await context.background(Promise.resolve().then(() => state.job.run(context)));
    state.isRunning = false;
    state.timer = setTimeout(run, state.isWanted ? 0 : state.job.everyMs, state).unref();
  }

  states.forEach(run);
  return {
    nudge: (name) => setImmediate(run, states.get(name)),
    stop() {
      isStopped = true;
    },
  };
}
