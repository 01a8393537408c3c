import { useRef, useState } from 'react';

/** Runs `action` once at a time, so a double tap does one thing. What it throws ends up in `error`. */
export function useAction(action) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState(null);

  async function run(...args) {
    if (running.current) return undefined;
    running.current = true;
    setBusy(true);
    setError(null);
    try {
      return await action(...args);
    } catch (thrown) {
      setError(thrown);
      return undefined;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy, error, clearError: () => setError(null) };
}
