import QueryState from '../QueryState';
import Screen from '../Screen';

/** Stands in for a form until the query that fills it has data. */
export default function PendingScreen({ query }) {
  return (
    <Screen>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
