import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useShiftsInfiniteQuery } from '../store/oversight';
import { selectUser } from '../store/session';
import { selectShifts } from '../store/shift/selectors';

/** The officer's shifts as a paged query, newest first. Those on the phone are listed with no signal too. */
export function useOwnShifts() {
  const recent = useSelector(selectShifts);
  const query = useShiftsInfiniteQuery({ officer_id: useSelector(selectUser).id }, { skip: !useIsFocused() });
  const fetched = query.data?.pages.flatMap((page) => page.items) ?? [];
  const items = [...recent, ...fetched.filter(({ id }) => !recent.some((shift) => shift.id === id))];
  items.sort((a, b) => Date.parse(b.started_at) - Date.parse(a.started_at));
  return { shifts: items, query: { ...query, currentData: { pages: [{ items }] } } };
}
