import { useState } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import LoadError from '../../components/LoadError';
import Loading from '../../components/Loading';
import ShiftPicker from '../../components/route/ShiftPicker';
import Screen from '../../components/Screen';
import OwnRoute from '../../components/shift/OwnRoute';
import { useOwnRoute } from '../../hooks/useOwnRoute';
import { useOwnShifts } from '../../hooks/useOwnShifts';

export default function MyShift({ navigation }) {
  const { shifts, query } = useOwnShifts();
  const latestId = shifts[0]?.id;
  // A pick holds only until the next shift starts, so the tab never opens on an old shift during a new one.
  const [pick, setPick] = useState(null);
  const id = pick && pick.latestId === latestId ? pick.id : latestId;
  const routeQuery = useOwnRoute(id);
  const route = routeQuery.currentData;

  if (route) {
    const picker = (
      <ShiftPicker shift={route.shift} query={query} onPick={(picked) => setPick({ id: picked, latestId })} />
    );
    return (
      <Screen layout="fill">
        <OwnRoute route={route} picker={picker} />
      </Screen>
    );
  }

  const awaited = id ? routeQuery : query;
  if (awaited.error && !awaited.isFetching) {
    return (
      <Screen>
        <LoadError query={awaited} />
        {id === latestId ? null : <Button variant="text" title="Show my latest shift" onPress={() => setPick(null)} />}
      </Screen>
    );
  }

  return (
    <Screen>
      {id || !query.data ? (
        <Loading />
      ) : (
        <EmptyState
          icon="walk-outline"
          title="No shift yet"
          message="Your route, violations and figures appear here once you start one."
          action={{ title: 'Go to Patrol', onPress: () => navigation.navigate('Patrol') }}
        />
      )}
    </Screen>
  );
}
