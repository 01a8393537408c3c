import { useNavigation } from '@react-navigation/native';
import { useNow } from '../../hooks/useNow';
import Banner from '../Banner';

const NEWS_FOR_MS = 4 * 60 * 60_000;
const REASONS = {
  manager: 'A manager ended your shift',
  next_shift: 'Your shift ended when another was started',
  time_limit: 'Your shift ended at the 12-hour limit',
  deactivated: 'Your shift ended when your account was deactivated',
};

/** Explains an end that the officer did not ask for, for as long as that is news. */
export default function ShiftEndNotice({ shift, linked }) {
  const navigation = useNavigation();
  const now = useNow();
  const title = REASONS[shift?.end_reason];
  if (!title || (linked && now - Date.parse(shift.ended_at) > NEWS_FOR_MS)) return null;
  const action = { title: 'Summary', onPress: () => navigation.navigate('ShiftSummary', { id: shift.id }) };
  return (
    <Banner icon="stop-circle-outline" title={title} message="Tracking stopped with it." action={linked && action} />
  );
}
