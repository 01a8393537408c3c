import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import DataList from '../../components/DataList';
import FailedMailNotice from '../../components/mail/FailedMailNotice';
import Screen from '../../components/Screen';
import Segmented from '../../components/Segmented';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useDisputesInfiniteQuery } from '../../store/disputes';
import { vehicleName } from '../../utils/vehicleName';

const REFRESH_MS = 30_000;
const STATUSES = [
  { value: 'open', label: 'Waiting' },
  { value: 'upheld', label: 'Upheld' },
  { value: 'dismissed', label: 'Dismissed' },
];
const NONE_WAITING = {
  icon: 'checkmark-done-outline',
  title: 'No disputes are waiting',
  message: 'When a driver disputes a ticket on the portal, it shows here, oldest first.',
};

const plateOf = ({ violation }) => vehicleName(violation);
const reasonOf = (dispute) => (
  <Text variant="secondary" numberOfLines={2}>
    {dispute.reason}
  </Text>
);

export default function Disputes({ navigation }) {
  const format = useFormat();
  const [status, setStatus] = useState('open');
  const isQueue = status === 'open';
  const query = useDisputesInfiniteQuery(
    { status, order: isQueue ? 'oldest' : 'newest' },
    { pollingInterval: useIsFocused() ? REFRESH_MS : 0 },
  );
  const filed = (dispute) => format.date(dispute.created_at);

  return (
    <Screen layout="fill">
      <DataList
        query={query}
        header={
          <>
            <Segmented label="Show" options={STATUSES} value={status} onChange={setStatus} />
            <FailedMailNotice />
          </>
        }
        row={(dispute) => ({
          title: dispute.violation.number,
          subtitle: `${plateOf(dispute)} · filed ${filed(dispute)}`,
          children: reasonOf(dispute),
        })}
        columns={[
          { title: 'Ticket', render: (dispute) => dispute.violation.number },
          { title: 'Plate', render: plateOf },
          { title: 'The driver says', flex: 3, render: reasonOf },
          { title: 'Filed', align: 'right', render: filed },
        ]}
        onPress={({ id }) => navigation.navigate('DisputeReview', { id })}
        empty={
          isQueue
            ? NONE_WAITING
            : { icon: 'chatbubbles-outline', title: `None ${status} yet`, message: 'Review disputes under Waiting.' }
        }
      />
    </Screen>
  );
}
