const UNREACHABLE = 'A service cannot be reached. Check DATABASE_URL and S3_URL, and that they are running.';
const ADVICE = {
  EADDRINUSE: 'The port is in use. Set PORT to another.',
  ECONNREFUSED: UNREACHABLE,
  ENOTFOUND: UNREACHABLE,
  SQLITE_CANTOPEN: 'No database could be opened. Check DATA_DIR and DATABASE_URL.',
};

/** Why a command failed, in words for the admin who ran it. */
export function explain(error) {
  const code = error.code ?? error.cause?.code;
  return [error.message, ADVICE[code]].filter(Boolean).join('\n') || code;
}
