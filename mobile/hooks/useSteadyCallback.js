import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that always does the latest thing but never changes identity, so memoised children are not redrawn. */
export function useSteadyCallback(handler) {
  const latest = useRef(handler);
  useLayoutEffect(() => void (latest.current = handler));
  return useCallback((...args) => latest.current(...args), []);
}
