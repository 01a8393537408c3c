import { formatDate } from '@lotwarden/rules/time.js';
import { useSelector } from 'react-redux';
import { useTimeZone } from '../../hooks/useTimeZone';
import { selectLookupsOfShift } from '../../store/lookups/selectors';
import { selectOwnTickets } from '../../store/tickets/selectors';
import { formatCount } from '../../utils/format';
import FiguresStrip from '../FiguresStrip';

export default function TodayCounters({ shift, now }) {
  const zone = useTimeZone();
  const tickets = useSelector(selectOwnTickets).filter(({ refused }) => !refused);
  const lookups = useSelector((state) => selectLookupsOfShift(state, shift.id));
  const today = formatDate(now, zone);
  const figures = [
    ['Issued today', tickets.filter(({ issued_at }) => formatDate(issued_at, zone) === today)],
    ['This shift', tickets.filter(({ shift_id }) => shift_id === shift.id)],
    ['Lookups', lookups],
  ];
  return <FiguresStrip figures={figures.map(([label, items]) => ({ label, value: formatCount(items.length) }))} />;
}
