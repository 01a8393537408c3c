import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import EventNotice from '../../components/lookup/EventNotice';
import PlateSearch from '../../components/lookup/PlateSearch';
import RecentLookups from '../../components/lookup/RecentLookups';
import TodayCounters from '../../components/lookup/TodayCounters';
import QueueBadge from '../../components/QueueBadge';
import Screen from '../../components/Screen';
import RefusalNotice from '../../components/shift/RefusalNotice';
import ShiftHeading from '../../components/shift/ShiftHeading';
import ShiftStart from '../../components/shift/ShiftStart';
import Text from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { selectIndexAsOf } from '../../store/plates/slice';
import { selectOpenShift } from '../../store/shift/selectors';
import { space } from '../../theme';
import { ago } from '../../utils/lookupWords';

export default function Patrol({ navigation }) {
  const now = useNow();
  const shift = useSelector(selectOpenShift);
  const asOf = useSelector(selectIndexAsOf);
  if (!shift) return <ShiftStart />;

  return (
    <Screen action={<QueueBadge />}>
      <ShiftHeading shift={shift} />
      <TodayCounters shift={shift} now={now} />
      <RefusalNotice />
      <EventNotice lotId={shift.lot_id} now={now} />
      <View style={styles.search}>
        <PlateSearch />
        <Text variant="caption" style={styles.readiness}>
          {asOf ? `Ready for offline lookups, updated ${ago(asOf, now)}` : 'Not yet ready for offline lookups'}
        </Text>
      </View>
      <Button
        title="Vehicle without a plate"
        variant="text"
        style={styles.noPlate}
        icon="car-outline"
        onPress={() => navigation.navigate('IssueViolation', { no_plate: true })}
      />
      <RecentLookups now={now} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { gap: space.sm },
  readiness: { textAlign: 'center' },
  noPlate: { marginVertical: -space.sm },
});
