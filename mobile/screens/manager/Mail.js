import { useState } from 'react';
import OutboxMail from '../../components/mail/OutboxMail';
import UnsentMail from '../../components/mail/UnsentMail';
import Screen from '../../components/Screen';
import Segmented from '../../components/Segmented';
import { useUnsentMailInfiniteQuery } from '../../store/mail';

const VIEWS = [
  { value: 'outbox', label: 'Outbox' },
  { value: 'unsent', label: 'Not sent' },
];

export default function Mail() {
  const first = useUnsentMailInfiniteQuery({}).data?.pages[0];
  const [chosen, setChosen] = useState(null);
  const hasOutbox = first?.can_read_outbox;
  const hasFailed = first?.items.some((mail) => mail.status === 'failed');
  const view = chosen ?? (hasOutbox && !hasFailed ? 'outbox' : 'unsent');
  const List = view === 'outbox' ? OutboxMail : UnsentMail;
  return (
    <Screen layout="fill">
      <List header={hasOutbox ? <Segmented label="Show" options={VIEWS} value={view} onChange={setChosen} /> : null} />
    </Screen>
  );
}
