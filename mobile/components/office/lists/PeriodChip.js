import { useNow } from '../../../hooks/useNow';
import Chip from '../../Chip';

/** Whether a block, event or permit is in force. Without `from` it has begun, and without `until` it has no end. */
export default function PeriodChip({ from, until }) {
  const now = useNow();
  if (until && Date.parse(until) <= now) return <Chip icon="time-outline" label="Ended" />;
  if (from && Date.parse(from) > now) return <Chip tone="info" icon="calendar-outline" label="Upcoming" />;
  return <Chip tone="paid" icon="checkmark" label="In force" />;
}
