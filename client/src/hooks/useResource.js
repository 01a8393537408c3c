import { useCallback, useEffect, useState } from 'react';
import { request } from '../utils/api.js';

/** Loads an address. `reload` asks again and keeps the last answer on screen meanwhile. */
export function useResource(address, token, as) {
  const [{ data, error }, setResult] = useState({});
  const [round, setRound] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    request(address, { token, as }).then(
      (fresh) => isCurrent && setResult({ data: fresh }),
      (failure) => isCurrent && setResult((last) => ({ data: last.data, error: failure })),
    );
    return () => {
      isCurrent = false;
    };
  }, [address, token, as, round]);

  const reload = useCallback(() => {
    setResult((last) => ({ data: last.data }));
    setRound((count) => count + 1);
  }, []);
  const replace = useCallback((fresh) => setResult({ data: fresh }), []);
  return { data, error, reload, replace };
}
