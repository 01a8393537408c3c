import Banner from './Banner';
import EmptyState from './EmptyState';

/** Why a query failed, with a way to try again. `stale` is for when earlier data is still on show. */
export default function LoadError({ query: { error, refetch }, stale, style }) {
  const action = { title: 'Try again', onPress: () => refetch() };
  const icon = error.offline ? 'cloud-offline-outline' : 'alert-circle-outline';
  if (stale) {
    const message = error.offline ? 'This may be out of date.' : error.message;
    return <Banner tone="alert" icon={icon} message={message} action={action} style={style} />;
  }
  return <EmptyState icon={icon} title="Couldn’t load this" message={error.message} action={action} />;
}
