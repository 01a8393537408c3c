import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useOwnRouteQuery, workOutRoute } from '../store/shift/route';
import { selectLastPingAt, selectShift } from '../store/shift/selectors';
import { selectOwnTickets } from '../store/tickets/selectors';
import { useNow } from './useNow';

const REDRAW_MS = 15_000;

/**
 * One of the officer's own routes, as a query for QueryState. A recent shift is worked out on the phone, so it is
 * current between fetches and there with no signal. An older one is the server's. A hidden screen does neither.
 */
export function useOwnRoute(id) {
  const dispatch = useDispatch();
  const focused = useIsFocused();
  const shift = useSelector((state) => selectShift(state, id));
  const lastPingAt = useSelector(selectLastPingAt);
  const tickets = useSelector(selectOwnTickets);
  const now = useNow(REDRAW_MS);
  const fetched = useOwnRouteQuery(id, { skip: !id || !focused });
  const [worked, setWorked] = useState({});

  useEffect(() => {
    if (!shift || !focused) return undefined;
    let wanted = true;
    dispatch(workOutRoute(shift.id)).then(
      (route) => wanted && setWorked({ route }),
      (error) => wanted && setWorked({ error }),
    );
    return () => {
      wanted = false;
    };
  }, [dispatch, shift, focused, lastPingAt, tickets, now, fetched.fulfilledTimeStamp]);

  if (!shift || worked.error)
    return { ...fetched, currentData: fetched.data?.shift.id === id ? fetched.data : undefined };
  return { currentData: worked.route?.shift.id === id ? worked.route : undefined };
}
