// An error's message may quote a plate, an address or a position, so only the engine's own kinds of error keep theirs,
// and even those lose their numbers and quoted text.
const ENGINE_ERRORS = ['TypeError', 'ReferenceError', 'RangeError'];

const scrubMessage = ({ type, value = '' }) =>
  ENGINE_ERRORS.includes(type) ? value.replace(/"[^"]*"|'[^']*'|\S*[\d@/]\S*/g, '…') : '';

const scrubFrame = ({ filename, function: name, lineno, colno, in_app }) => ({
  filename: /\.(js|bundle|jsbundle)$/.test(filename) ? filename : undefined,
  function: name,
  lineno,
  colno,
  in_app,
});

/** Rebuilds a Sentry event from what is known to be safe: where the code failed, and on what system. */
export function scrubCrash({ event_id, timestamp, platform, level, release, dist, sdk, contexts, exception }) {
  if (!exception?.values) return null;
  const values = exception.values.map((error) => ({
    type: error.type,
    value: scrubMessage(error),
    mechanism: error.mechanism && { type: error.mechanism.type, handled: error.mechanism.handled },
    stacktrace: error.stacktrace && { frames: error.stacktrace.frames?.map(scrubFrame) },
  }));
  return {
    event_id,
    timestamp,
    platform,
    level,
    release,
    dist,
    sdk,
    contexts: { os: contexts?.os },
    exception: { values },
  };
}
