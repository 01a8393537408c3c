import { formatMoney } from '@lotwarden/rules/money.js';
import { formatDateTime } from '@lotwarden/rules/time.js';
import { useNavigation } from '@react-navigation/native';
import { useTimeZone } from '../../hooks/useTimeZone';
import { vehicleName } from '../../utils/vehicleName';
import Button from '../Button';
import Card from '../Card';
import DetailRow from '../DetailRow';
import PhotoGrid from '../PhotoGrid';
import Section from '../Section';
import Text from '../Text';

export default function OfficerSide({ violation }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const issued = formatDateTime(violation.issued_at, timeZone);
  return (
    <Section title="The officer recorded">
      <Card>
        <Text variant="strong">
          {violation.type_label}, {formatMoney(violation.fine_cents)}
        </Text>
        {violation.notes ? <Text selectable>{violation.notes}</Text> : null}
        {violation.photos.length > 0 ? (
          <PhotoGrid photos={violation.photos} label="Officer's photo" />
        ) : (
          <Text variant="secondary">No photo has arrived from the officer's phone.</Text>
        )}
        <DetailRow icon="car-outline" label="Plate" value={vehicleName(violation)} />
        <DetailRow
          icon="color-palette-outline"
          label="Vehicle"
          value={[violation.color, violation.make].filter(Boolean).join(' ')}
        />
        <DetailRow icon="location-outline" label="Lot" value={violation.lot_name} />
        <DetailRow icon="time-outline" label="Issued" value={issued} />
        <DetailRow icon="person-outline" label="Officer" value={violation.officer_name} />
        <DetailRow icon="warning-outline" label="Override" value={violation.override_reason} />
        <DetailRow
          icon="card-outline"
          label="Paid so far"
          value={violation.paid_cents > 0 && formatMoney(violation.paid_cents)}
        />
        <Button
          title="Open the full record"
          variant="text"
          onPress={() => navigation.navigate('ViolationRecord', { id: violation.id })}
        />
      </Card>
    </Section>
  );
}
