import { useEffect, useState } from 'react';
import { serverNow } from '../api/clock';

/** The server's time in epoch milliseconds, renewed at the given interval. */
export function useNow(intervalMs = 30_000) {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
