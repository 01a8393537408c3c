import EmptyState from '../EmptyState';
import LoadError from '../LoadError';
import Loading from '../Loading';

/** Why the list of officers is empty. `onClear` is given when a filter is set. */
export default function NobodyShown({ query, onClear }) {
  if (!query.data) return query.error ? <LoadError query={query} /> : <Loading />;
  if (onClear) {
    return <EmptyState icon="search" title="Nobody matches" action={{ title: 'Show everyone', onPress: onClear }} />;
  }
  return (
    <EmptyState
      icon="walk-outline"
      title="Nobody is on shift"
      message="Officers appear here as soon as they start one."
    />
  );
}
