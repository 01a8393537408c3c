import { formatMoney } from '@lotwarden/rules/money.js';
import { checkAt } from '@lotwarden/rules/verdict.js';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { formatCount } from '../../utils/format';
import { describeCheck } from '../../utils/lookupWords';
import StatusCard from './StatusCard';

const UNKNOWN = { look: 'doubtful', value: 'Unknown' };

function blockCard({ block, as_of }) {
  if (block) return { look: 'stop', value: block.kind === 'event' ? 'Event' : 'Blocked', detail: block.reason };
  return as_of ? { value: 'Not blocked' } : UNKNOWN;
}

function debtCard({ open_violations: { count, total_due_cents }, partial }) {
  if (count > 0)
    return { look: 'doubtful', value: formatCount(count), detail: `owing ${formatMoney(total_due_cents)}` };
  return partial ? { ...UNKNOWN, detail: 'none on this phone' } : { value: 'None' };
}

export default function StatusCards({ result: { answer, checks }, context }) {
  const checkCard = (kind) => describeCheck(kind, checkAt(checks[kind], context.now), context);
  return (
    <View style={styles.grid}>
      <StatusCard icon="hand-left-outline" label="Block list" {...blockCard(answer)} />
      <StatusCard icon="phone-portrait-outline" label="Mobile payment" {...checkCard('mobile_payment')} />
      <StatusCard icon="id-card-outline" label="Permit" {...checkCard('permit')} />
      <StatusCard icon="receipt-outline" label="Open violations" {...debtCard(answer)} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
