import { formatDate, formatDateTime } from '@lotwarden/rules/time.js';
import { useTimeZone } from '../../hooks/useTimeZone';
import Banner from '../Banner';
import Card from '../Card';
import DetailRow from '../DetailRow';
import ResendNotice from '../mail/ResendNotice';
import Text from '../Text';
import { DECISIONS } from './decisions';

/** A reviewed dispute's decision, and whether the driver has been told. */
export default function Outcome({ dispute }) {
  const timeZone = useTimeZone();
  const { outcome, icon } = DECISIONS[dispute.status];
  const { email_sent_at: sentAt, mail } = dispute;
  const unsent = mail.status === 'failed' ? 'Not sent' : 'Sending…';
  return (
    <Card>
      <Banner icon={icon} title={outcome} />
      <Text selectable>{dispute.review_note}</Text>
      <DetailRow
        icon="person-outline"
        label="Reviewed"
        value={`${formatDate(dispute.reviewed_at, timeZone)} by ${dispute.reviewer_name}`}
      />
      <DetailRow
        icon="mail-outline"
        label="Email"
        value={sentAt ? `Sent ${formatDateTime(sentAt, timeZone)}` : unsent}
      />
      {mail.status === 'failed' ? <ResendNotice mail={mail} /> : null}
    </Card>
  );
}
