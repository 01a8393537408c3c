import { useEffect, useMemo, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOffline } from '../store/connection';
import { askOnline, lookUp } from '../store/lookups/lookUp';
import { selectPlateResult, selectSurroundings } from '../store/lookups/selectors';
import { useNow } from './useNow';

/**
 * Looks a vehicle up once and follows the answer. Gives the `result` (null for the first instant), the `context` that
 * lookupWords needs, and `askAgain`, which is not another lookup.
 */
export function usePlateLookup({ plate, state }) {
  const dispatch = useDispatch();
  const [id, setId] = useState(null);
  useEffect(() => setId(dispatch(lookUp({ plate, state }))), [dispatch, plate, state]);

  const now = useNow(10_000);
  const latest = useSelector((root) => selectPlateResult(root, now));
  const result = latest?.id === id ? latest : null;
  const surroundings = useSelector(selectSurroundings);
  const lot_id = result?.lot_id;
  const context = useMemo(
    () => ({ ...surroundings, plate, state, lot_id, now }),
    [surroundings, plate, state, lot_id, now],
  );

  // The answer is out of date once the link is back, or another of this vehicle's tickets has reached the server.
  const offline = useSelector(selectIsOffline);
  const sent = surroundings.tickets.filter((ticket) => ticket.plate === plate && ticket.synced).length;
  const news = offline ? 'offline' : sent;
  const heard = useRef(news);
  useEffect(() => {
    if (news !== heard.current && news !== 'offline') dispatch(askOnline(id));
    heard.current = news;
  }, [dispatch, id, news]);

  return { result, context, askAgain: () => dispatch(askOnline(id)) };
}
