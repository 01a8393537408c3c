import { useNavigation } from '@react-navigation/native';
import { shallowEqual, useSelector } from 'react-redux';
import { selectQueueLines } from '../../store/outbox/summary';
import Banner from '../Banner';

const selectRefusedLabels = (root) =>
  selectQueueLines(root)
    .filter(({ state }) => state === 'refused')
    .map(({ label }) => label);

/** A refused ticket may be on a windscreen, so the officer hears of it while still near the vehicle. */
export default function RefusalNotice() {
  const navigation = useNavigation();
  const [first, ...others] = useSelector(selectRefusedLabels, shallowEqual);
  if (!first) return null;
  return (
    <Banner
      tone="error"
      title="Refused by the server"
      message={others.length > 0 ? `${first}, and ${others.length} more` : first}
      action={{ title: 'See why', onPress: () => navigation.navigate('Queue') }}
    />
  );
}
