import { useRefetchOnReturn } from '../hooks/useRefetchOnReturn';
import LoadError from './LoadError';
import Loading from './Loading';

/** Shows a query's loading and error states, and `children(data)` once there is data. */
export default function QueryState({ query, children }) {
  useRefetchOnReturn(query);
  const data = 'currentData' in query ? query.currentData : query.data;
  if (data === undefined) return query.error && !query.isFetching ? <LoadError query={query} /> : <Loading />;
  return (
    <>
      {query.error ? <LoadError query={query} stale /> : null}
      {children(data)}
    </>
  );
}
