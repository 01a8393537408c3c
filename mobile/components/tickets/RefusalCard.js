import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { acknowledgeRefusal, retryRefused } from '../../store/outbox';
import Banner from '../Banner';
import Button from '../Button';
import Card from '../Card';
import Text from '../Text';

/** An entry that the server refused. It stays until its officer has read why. */
export default function RefusalCard({ line: { label, detail, reason, advice, entries } }) {
  const dispatch = useDispatch();
  const { run, error } = useAction((act) => dispatch(act(entries)));
  return (
    <Card>
      <Text variant="strong">{label}</Text>
      {detail ? <Text variant="secondary">{detail}</Text> : null}
      <Banner tone="error" title="Refused by the server" message={reason} />
      {advice ? <Text>{advice}</Text> : null}
      {error ? <Banner tone="error" message={error.message} /> : null}
      <Button title="Try again" variant="secondary" onPress={() => run(retryRefused)} />
      <Button title="Acknowledge and remove" variant="danger" onPress={() => run(acknowledgeRefusal)} />
    </Card>
  );
}
