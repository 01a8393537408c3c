import { memo, useMemo } from 'react';
import { FlatList } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { formatDuration } from '../../utils/format';
import ListRow from '../ListRow';
import StatusChip from '../StatusChip';
import { violationRowOf } from './violationWords';

const ENDINGS = {
  officer: 'By the officer',
  manager: 'By a manager',
  next_shift: 'By the start of the next shift',
  time_limit: 'By the 12-hour limit',
  deactivated: 'When the account was deactivated',
};

const lengthOf = ({ from, to }) => formatDuration((Date.parse(to) - Date.parse(from)) / 1000);

function entriesOf({ shift, stops, silences }, shape) {
  const entry = (key, instant, row) => ({ key: `${key} ${instant}`, time: Date.parse(instant), row });
  return [
    entry('start', shift.started_at, { icon: 'flag', title: 'Shift started', subtitle: shift.lot_name }),
    ...stops.map((stop) => entry('stop', stop.from, { icon: 'pause', title: `Stopped for ${lengthOf(stop)}` })),
    ...silences.map((silence) =>
      entry('silence', silence.from, {
        icon: 'cloud-offline',
        tone: 'neutral',
        title: `No signal for ${lengthOf(silence)}`,
      }),
    ),
    ...shape.violations.map((numbered) => ({
      ...entry(numbered.order, numbered.violation.issued_at, violationRowOf(numbered)),
      violation: numbered.violation,
    })),
    ...(shift.ended_at
      ? [entry('end', shift.ended_at, { icon: 'checkmark', title: 'Shift ended', subtitle: ENDINGS[shift.end_reason] })]
      : []),
  ].sort((a, b) => a.time - b.time);
}

/** All that the map shows, as a list in time order. A violation opens its record, and the rest move the replay. */
function ShiftLog({ route, shape, header, footer, onSeek, onViolationPress }) {
  const format = useFormat();
  const entries = useMemo(() => entriesOf(route, shape), [route, shape]);
  return (
    <FlatList
      data={entries}
      tabIndex={0}
      windowSize={3}
      initialNumToRender={4}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item: { time, row, violation } }) => (
        <ListRow
          {...row}
          trailing={format.time(time)}
          onPress={() => (violation ? onViolationPress(violation) : onSeek(time))}
        >
          {violation && <StatusChip status={violation.status} />}
        </ListRow>
      )}
    />
  );
}

export default memo(ShiftLog);
