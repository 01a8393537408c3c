import Banner from '../Banner';

/** Says why a shift has no line on the map. */
export default function RouteNotices({ route: { shift, pings, figures } }) {
  if (pings.length > 0) return null;
  if (figures.pings > 0) {
    return (
      <Banner title="Route no longer kept" message="It was removed after the retention period. The figures stay." />
    );
  }
  const message = shift.tracking
    ? 'No position has arrived from this shift. A phone with no signal sends them later.'
    : 'Location was off on the officer’s phone, so this shift has no route.';
  return <Banner icon="location-outline" title="No location" message={message} />;
}
