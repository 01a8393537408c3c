import { useFormat } from '../../../hooks/useFormat';
import Card from '../../Card';
import ListRow from '../../ListRow';
import Section from '../../Section';

const KINDS = {
  mobile_payment: { name: 'Mobile payment', icon: 'phone-portrait-outline' },
  permit: { name: 'Permit', icon: 'card-outline' },
};
const FINDINGS = { active: 'valid', expired: 'expired', none: 'none found', unavailable: 'partner unavailable' };

/** What partners said about the plate when the violation was issued. */
export default function PartnerEvidence({ violation: { evidence = [] } }) {
  const format = useFormat();
  if (evidence.length === 0) return null;
  return (
    <Section title="Partner evidence">
      <Card flush>
        {evidence.map(({ kind, status, valid_until, source, checked_at }, index) => (
          <ListRow
            key={index}
            icon={KINDS[kind].icon}
            tone={status === 'active' ? 'paid' : 'neutral'}
            title={`${KINDS[kind].name}: ${FINDINGS[status]}`}
            subtitle={[
              valid_until && `Until ${format.dateTime(valid_until)}`,
              `Checked ${format.dateTime(checked_at)}`,
              source && `Source: ${source === 'local' ? 'your own records and feed' : source}`,
            ]
              .filter(Boolean)
              .join('\n')}
          />
        ))}
      </Card>
    </Section>
  );
}
