import { eventBlocksAt } from '@lotwarden/rules/blocks.js';
import { useSelector } from 'react-redux';
import { selectEvents, selectOperator } from '../../store/reference/selectors';
import { until } from '../../utils/lookupWords';
import Banner from '../Banner';

/** Spares the officer a walk along a lot where nothing can be cited. */
export default function EventNotice({ lotId, now }) {
  const operator = useSelector(selectOperator);
  const event = useSelector(selectEvents).find((each) => each.lot_id === lotId && eventBlocksAt(each, now));
  if (!event) return null;
  const message = `No citing in this lot ${until(event.ends_at, { now, operator })}`;
  return <Banner tone="blocked" icon="calendar" title={event.name} message={message} />;
}
