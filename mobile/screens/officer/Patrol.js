import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import EventNotice from '../../components/lookup/EventNotice';
import PlateSearch from '../../components/lookup/PlateSearch';
import RecentLookups from '../../components/lookup/RecentLookups';
import TodayCounters from '../../components/lookup/TodayCounters';
import QueueBadge from '../../components/QueueBadge';
import Screen from '../../components/Screen';
import EndShiftButton from '../../components/shift/EndShiftButton';
import ShiftStart from '../../components/shift/ShiftStart';
import Text from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { selectIndexAsOf } from '../../store/plates/slice';
import { selectOpenShift } from '../../store/shift/selectors';
import { ago } from '../../utils/lookupWords';

export default function Patrol({ navigation }) {
  const now = useNow();
  const shift = useSelector(selectOpenShift);
  const asOf = useSelector(selectIndexAsOf);
  if (!shift) return <ShiftStart />;

  return (
    <Screen title={shift.lot_name} action={<QueueBadge />}>
      <TodayCounters shift={shift} now={now} />
      <EventNotice lotId={shift.lot_id} now={now} />
      <PlateSearch />
      <RecentLookups now={now} />
      <Text variant="caption">
        {asOf ? `Ready for offline lookups, updated ${ago(asOf, now)}` : 'Not yet ready for offline lookups'}
      </Text>
      <Button
        title="Vehicle without a plate"
        variant="secondary"
        icon="car-outline"
        onPress={() => navigation.navigate('IssueViolation', { no_plate: true })}
      />
      <EndShiftButton />
    </Screen>
  );
}
