import RecordBody from '../../components/office/violations/RecordBody';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import { useViolationRecordQuery } from '../../store/office/violations';

export default function ViolationRecord({ route }) {
  const record = useViolationRecordQuery(route.params.id);
  return (
    <Screen title={record.currentData?.number} onRefresh={record.refetch}>
      <QueryState query={record}>{(violation) => <RecordBody violation={violation} />}</QueryState>
    </Screen>
  );
}
