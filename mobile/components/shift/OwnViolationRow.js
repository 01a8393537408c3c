import { useFormat } from '../../hooks/useFormat';
import { shownStatus } from '../../store/tickets/selectors';
import ListRow from '../ListRow';
import { violationRowOf } from '../route/violationWords';
import StatusChip from '../StatusChip';

/** A violation of the officer's shift, under the number that its pin has on the map. */
export default function OwnViolationRow({ violation, order, onPress }) {
  const format = useFormat();
  const row = violationRowOf({ violation, order });
  return (
    <ListRow
      {...row}
      subtitle={`${row.subtitle} · ${format.time(violation.issued_at)}`}
      trailing={<StatusChip status={shownStatus(violation)} />}
      onPress={() => onPress(violation)}
    />
  );
}
