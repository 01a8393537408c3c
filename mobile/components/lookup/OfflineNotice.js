import { ago } from '../../utils/lookupWords';
import Banner from '../Banner';

function ageOf({ as_of, partial }, now) {
  if (!as_of) return 'This phone has no block list or violations yet.';
  const age = `Blocks and violations were updated ${ago(as_of, now)}.`;
  return partial ? `${age} The list of violations on this phone is partial, so older ones may be missing.` : age;
}

/** Says that the answer is the phone's own, why, and how old it is. */
export default function OfflineNotice({ failure, answer, now, onRetry }) {
  const age = ageOf(answer, now);
  if (failure.offline) {
    return <Banner icon="cloud-offline-outline" title="Offline – partner status unknown" message={age} />;
  }
  return <Banner tone="error" title={failure.message} message={age} action={{ title: 'Retry', onPress: onRetry }} />;
}
