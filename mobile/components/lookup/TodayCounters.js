import { dayOf, instantOfWallClock } from '@lotwarden/rules/time.js';
import { useSelector } from 'react-redux';
import { useTimeZone } from '../../hooks/useTimeZone';
import { selectLookupsOfShift } from '../../store/lookups/selectors';
import { useShiftViolationsQuery } from '../../store/tickets/ofShift';
import { selectOwnTickets } from '../../store/tickets/selectors';
import { formatCount } from '../../utils/format';
import FiguresStrip from '../FiguresStrip';

export default function TodayCounters({ shift, now }) {
  const zone = useTimeZone();
  const own = useSelector(selectOwnTickets).filter(({ refused }) => !refused);
  // An officer who changed phones during the shift has tickets that this one never saw.
  const { currentData: onServer = [] } = useShiftViolationsQuery(shift.id);
  const tickets = [...new Map([...onServer, ...own].map((ticket) => [ticket.client_uuid, ticket])).values()];
  const lookups = useSelector((state) => selectLookupsOfShift(state, shift.id));
  const midnight = instantOfWallClock(dayOf(now, zone), zone);
  const figures = [
    ['Issued today', tickets.filter(({ issued_at }) => issued_at >= midnight)],
    ['This shift', tickets.filter(({ shift_id }) => shift_id === shift.id)],
    ['Lookups', lookups],
  ];
  return <FiguresStrip figures={figures.map(([label, items]) => ({ label, value: formatCount(items.length) }))} />;
}
