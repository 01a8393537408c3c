import { isShiftOpen } from '@lotwarden/rules/tracking/shiftTime.js';
import { useIsFocused } from '@react-navigation/native';
import { useNow } from '../../hooks/useNow';
import { useLiveQuery } from '../../store/live';
import { isInGroup } from './officerStatus';

/** Markers age by this clock alone, so they change colour when nothing arrives. */
const AGEING_MS = 5000;

/** `onShift` are the officers of the chosen lot, and `shown` those of them that the group and the search leave. */
export function useLiveOfficers({ lotId, group, search }) {
  // A tab stays mounted behind other screens, where redrawing it would only slow them.
  const query = useLiveQuery(undefined, { skip: !useIsFocused() });
  const now = useNow(AGEING_MS);
  const words = search.trim().toLowerCase();
  const onShift = (query.data ?? []).filter((shift) => (!lotId || shift.lot_id === lotId) && isShiftOpen(shift, now));
  const shown = onShift.filter(
    (officer) => (!group || isInGroup(officer, group, now)) && officer.full_name.toLowerCase().includes(words),
  );
  return { query, now, onShift, shown };
}
