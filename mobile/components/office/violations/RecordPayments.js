import { formatMoney } from '@lotwarden/rules/money.js';
import { useFormat } from '../../../hooks/useFormat';
import Card from '../../Card';
import ListRow from '../../ListRow';
import Section from '../../Section';

export default function RecordPayments({ payments }) {
  const format = useFormat();
  if (payments.length === 0) return null;
  return (
    <Section title="Payments">
      <Card flush>
        {payments.map(({ id, method, amount_cents, provider_ref, paid_at }) => (
          <ListRow
            key={id}
            icon={`${method}-outline`}
            title={method === 'cash' ? 'Cash' : 'Card'}
            subtitle={[format.dateTime(paid_at), method === 'card' && provider_ref].filter(Boolean).join('\n')}
            trailing={formatMoney(amount_cents)}
          />
        ))}
      </Card>
    </Section>
  );
}
