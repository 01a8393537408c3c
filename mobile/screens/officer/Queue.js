import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import DataList from '../../components/DataList';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Text from '../../components/Text';
import RefusalCard from '../../components/tickets/RefusalCard';
import { useFormat } from '../../hooks/useFormat';
import { flushOutbox } from '../../store/outbox';
import { selectQueueLines } from '../../store/outbox/summary';

const STATES = {
  sending: () => 'Sending…',
  waiting: () => 'Waiting to be sent',
  held: () => 'Waiting for an earlier entry',
  failing: ({ reason }) => `Will be tried again. ${reason}`,
};

const ALL_SENT = {
  icon: 'cloud-done-outline',
  title: 'Everything is sent',
  message: 'Without a signal, your tickets, photos and route wait here and go out by themselves.',
};

export default function Queue() {
  const dispatch = useDispatch();
  const format = useFormat();
  const lines = useSelector(selectQueueLines);
  const refused = lines.filter(({ state }) => state === 'refused');
  const waiting = lines.filter(({ state }) => state !== 'refused');

  const header = lines.length > 0 && (
    <>
      {refused.length > 0 && (
        <Section title="Needs attention">
          {refused.map((line) => (
            <RefusalCard key={line.id} line={line} />
          ))}
        </Section>
      )}
      {waiting.length > 0 && (
        <Section title="Waiting">
          <Text variant="secondary">These are safe on this phone, even if you close the app or sign out.</Text>
        </Section>
      )}
    </>
  );

  return (
    <Screen
      layout="fill"
      footer={waiting.length > 0 && <Button title="Send now" onPress={() => dispatch(flushOutbox({ now: true }))} />}
    >
      <DataList
        items={waiting}
        header={header}
        empty={lines.length === 0 && ALL_SENT}
        row={(line) => ({
          icon: line.icon ?? 'cloud-upload-outline',
          tone: line.state === 'failing' ? 'alert' : undefined,
          title: line.label,
          subtitle: [line.detail, STATES[line.state](line)].filter(Boolean).join('\n'),
          trailing: format.time(line.created_at),
        })}
      />
    </Screen>
  );
}
