import { formatMoney } from '@lotwarden/rules/money.js';
import { formatDateTime } from '@lotwarden/rules/time.js';
import { useTimeZone } from '../../../hooks/useTimeZone';
import Card from '../../Card';
import ListRow from '../../ListRow';
import Section from '../../Section';

export default function RecordPayments({ payments }) {
  const zone = useTimeZone();
  if (payments.length === 0) return null;
  return (
    <Section title="Payments">
      <Card flush>
        {payments.map(({ id, method, amount_cents, provider_ref, paid_at }) => (
          <ListRow
            key={id}
            icon={`${method}-outline`}
            title={method === 'cash' ? 'Cash' : 'Card'}
            subtitle={[formatDateTime(paid_at, zone), method === 'card' && provider_ref].filter(Boolean).join('\n')}
            trailing={formatMoney(amount_cents)}
          />
        ))}
      </Card>
    </Section>
  );
}
