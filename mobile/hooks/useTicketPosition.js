import { useEffect, useState } from 'react';
import { currentPosition } from '../device/location';

const RETRY_MS = 10_000;

/** The officer's position, renewed while the form is open: undefined while looking, and null without a fix. */
export function useTicketPosition() {
  const [position, setPosition] = useState(undefined);
  useEffect(() => {
    let open = true;
    const locate = () => currentPosition().then((found) => open && setPosition((last) => found ?? last ?? null));
    const timer = setInterval(locate, RETRY_MS);
    locate();
    return () => {
      open = false;
      clearInterval(timer);
    };
  }, []);
  return position;
}
