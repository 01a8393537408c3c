import { formatMoney } from '@lotwarden/rules/money.js';
import { View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import Card from '../../Card';
import DetailRow from '../../DetailRow';
import Text from '../../Text';

const passage = (label, words) =>
  words ? (
    <View>
      <Text variant="secondary">{label}</Text>
      <Text selectable>{words}</Text>
    </View>
  ) : null;

export default function RecordFacts({ violation }) {
  const format = useFormat();
  const when = (instant) => instant && format.dateTime(instant);
  const { color, make, fine_cents, late_fee_cents } = violation;
  return (
    <Card>
      <DetailRow icon="business-outline" label="Lot" value={violation.lot_name} />
      <DetailRow icon="person-outline" label="Officer" value={violation.officer_name} />
      <DetailRow icon="car-outline" label="Vehicle" value={[color, make].filter(Boolean).join(' ')} />
      <DetailRow icon="time-outline" label="Issued" value={when(violation.issued_at)} />
      <DetailRow icon="cloud-done-outline" label="Received" value={when(violation.received_at)} />
      <DetailRow
        icon="cloud-offline-outline"
        label="Printed as"
        value={violation.offline ? violation.temp_number : null}
      />
      <DetailRow icon="key-outline" label="Portal code" value={violation.no_plate && violation.find_code} />
      <DetailRow icon="pricetag-outline" label="Fine" value={formatMoney(fine_cents)} />
      <DetailRow icon="calendar-outline" label="Pay by" value={when(violation.due_at)} />
      <DetailRow
        icon="add-circle-outline"
        label={violation.late_fee_due_cents ? 'Late fee, now owed' : 'Added if late'}
        value={late_fee_cents ? formatMoney(late_fee_cents) : null}
      />
      {passage('Reason for the override', violation.override_reason)}
      {passage('Officer’s notes', violation.notes)}
    </Card>
  );
}
