import { formatDateTime } from '@lotwarden/rules/time.js';
import { useTimeZone } from '../../../hooks/useTimeZone';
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
  const zone = useTimeZone();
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
              valid_until && `Until ${formatDateTime(valid_until, zone)}`,
              `Checked ${formatDateTime(checked_at, zone)}`,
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
