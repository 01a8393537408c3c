import { formatMoney } from '@lotwarden/rules/money.js';
import { useSelector } from 'react-redux';
import { hasRole, selectUser } from '../../../store/session';
import { vehicleName } from '../../../utils/vehicleName';
import Card from '../../Card';
import DetailRow from '../../DetailRow';
import PhotoGrid from '../../PhotoGrid';
import Section from '../../Section';
import StatusChip from '../../StatusChip';
import Text from '../../Text';
import FlagReview from './FlagReview';
import PartnerEvidence from './PartnerEvidence';
import RecordActions from './RecordActions';
import RecordFacts from './RecordFacts';
import RecordHistory from './RecordHistory';
import RecordLinks from './RecordLinks';
import RecordPayments from './RecordPayments';
import RecordPlace from './RecordPlace';

export default function RecordBody({ violation }) {
  const isManager = hasRole(useSelector(selectUser), 'manager');
  const { photos } = violation;

  return (
    <>
      <Card>
        <StatusChip status={violation.status} />
        <Text variant="plate">{vehicleName(violation)}</Text>
        <Text>{violation.type_label}</Text>
        <DetailRow label="Amount due" value={<Text variant="figure">{formatMoney(violation.amount_due_cents)}</Text>} />
        {isManager ? <RecordActions violation={violation} /> : null}
      </Card>
      {isManager ? <FlagReview violation={violation} /> : null}
      {isManager ? <RecordLinks violation={violation} /> : null}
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
