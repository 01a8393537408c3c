import { formatMoney } from '@lotwarden/rules/money.js';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { hasRole, selectUser } from '../../../store/session';
import Button from '../../Button';
import Card from '../../Card';
import DetailRow from '../../DetailRow';
import PhotoGrid from '../../PhotoGrid';
import Section from '../../Section';
import StatusChip from '../../StatusChip';
import Text from '../../Text';
import { plateOf } from '../options';
import FlagReview from './FlagReview';
import PartnerEvidence from './PartnerEvidence';
import RecordActions from './RecordActions';
import RecordFacts from './RecordFacts';
import RecordHistory from './RecordHistory';
import RecordPayments from './RecordPayments';
import RecordPlace from './RecordPlace';

export default function RecordBody({ violation }) {
  const navigation = useNavigation();
  const isManager = hasRole(useSelector(selectUser), 'manager');
  const { dispute, photos } = violation;
  const openDispute = () => navigation.navigate('DisputeReview', { id: dispute.id });

  return (
    <>
      <Card>
        <StatusChip status={violation.status} />
        <Text variant="plate">{plateOf(violation)}</Text>
        <Text>{violation.type_label}</Text>
        <DetailRow label="Amount due" value={<Text variant="figure">{formatMoney(violation.amount_due_cents)}</Text>} />
        {isManager ? <RecordActions violation={violation} /> : null}
        {isManager && dispute ? <Button title="See the dispute" variant="secondary" onPress={openDispute} /> : null}
      </Card>
      {isManager ? <FlagReview violation={violation} /> : null}
      <Section title="Photos">
        {photos.length > 0 ? (
          <PhotoGrid photos={photos} />
        ) : (
          <Text variant="secondary">None has arrived yet. Photos follow the record once the phone has a signal.</Text>
        )}
      </Section>
      <RecordFacts violation={violation} />
      <RecordPlace violation={violation} />
      <PartnerEvidence violation={violation} />
      <RecordPayments payments={violation.payments} />
      <RecordHistory history={violation.history} />
    </>
  );
}
