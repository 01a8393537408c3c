import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsOffline } from '../store/connection';

let arrived = null;

/** Fetches later.js, again whenever the link comes back, and gives its part of that name once it is here. */
export function useLater(name) {
  const offline = useSelector(selectIsOffline);
  const [{ parts, failed }, setOutcome] = useState({ parts: arrived });

  useEffect(() => {
    if (parts) return;
    import('./later').then(
      (later) => setOutcome({ parts: (arrived = later.parts) }),
      () => setOutcome({ failed: true }),
    );
  }, [parts, offline]);

  return { Part: name && parts?.[name]().default, failed };
}
