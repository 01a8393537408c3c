import { useNavigation } from '@react-navigation/native';
import Card from '../../Card';
import ListRow from '../../ListRow';

/** What a manager weighs a violation against: its dispute, the vehicle's other violations and the officer's route. */
export default function RecordLinks({ violation: { dispute, no_plate, plate, state, officer_id, shift_id } }) {
  const { push } = useNavigation();
  const link = (icon, title, ...route) => <ListRow icon={icon} title={title} onPress={() => push(...route)} />;
  return (
    <Card flush>
      {dispute ? link('chatbubbles-outline', 'See the dispute', 'DisputeReview', { id: dispute.id }) : null}
      {no_plate ? null : link('time-outline', 'This vehicle’s history', 'History', { plate, state })}
      {link('map-outline', 'The officer’s route', 'OfficerDetail', { officer_id, shift_id })}
    </Card>
  );
}
