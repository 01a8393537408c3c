const BASE = process.env.EXPO_BASE_URL ?? '';

/** The set-up or invitation link that this page was opened with, if any. */
export function entryLink() {
  const { pathname, search } = window.location;
  const kind = /^\/(setup|invite)\/?$/.exec(pathname.slice(BASE.length))?.[1];
  return kind ? { kind, token: new URLSearchParams(search).get('token') ?? '' } : null;
}

/** Takes a used token, or the last user's screen, out of the address bar. */
export function resetAddress() {
  window.history.replaceState(null, '', `${BASE}/`);
}
