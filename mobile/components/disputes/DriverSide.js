import { formatDateTime } from '@lotwarden/rules/time.js';
import { useTimeZone } from '../../hooks/useTimeZone';
import Card from '../Card';
import DetailRow from '../DetailRow';
import PhotoGrid from '../PhotoGrid';
import Section from '../Section';
import Text from '../Text';

export default function DriverSide({ dispute }) {
  const timeZone = useTimeZone();
  const filed = formatDateTime(dispute.created_at, timeZone);
  return (
    <Section title="The driver says">
      <Card>
        <Text selectable>{dispute.reason}</Text>
        {dispute.attachments.length > 0 ? (
          <PhotoGrid photos={dispute.attachments} label="Driver's photo" />
        ) : (
          <Text variant="secondary">The driver sent no photos.</Text>
        )}
        <DetailRow icon="mail-outline" label="Email" value={dispute.email} />
        <DetailRow icon="time-outline" label="Filed" value={filed} />
      </Card>
    </Section>
  );
}
