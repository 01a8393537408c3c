import { useNow } from '../../hooks/useNow';
import { matchesWords } from '../../utils/search';
import { isInGroup, standingOf } from './officerStatus';

/** Markers age by this clock alone, so they change colour when nothing arrives. */
const AGEING_MS = 5000;

/** `onShift` are the officers of the chosen lot, and `shown` those of them that the group and the search leave. */
export function useLiveOfficers(items = [], { lotId, group, search }) {
  const now = useNow(AGEING_MS);
  const onShift = items
    .map((item) => standingOf(item, now))
    .filter((officer) => officer.open && (!lotId || officer.lot_id === lotId));
  const matches = matchesWords(search);
  const shown = onShift.filter((officer) => (!group || isInGroup(officer, group)) && matches(officer.full_name));
  return { onShift, shown };
}
