import { skipToken } from '@reduxjs/toolkit/query';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import EmptyState from '../../components/EmptyState';
import LoadError from '../../components/LoadError';
import QueryState from '../../components/QueryState';
import EndShiftAction from '../../components/route/EndShiftAction';
import ShiftPicker from '../../components/route/ShiftPicker';
import ShiftReplay from '../../components/route/ShiftReplay';
import Screen from '../../components/Screen';
import { useShiftRouteQuery, useShiftsInfiniteQuery } from '../../store/oversight';

const OPEN_SHIFT_REFRESH_MS = 30_000;

const NO_SHIFTS = {
  icon: 'walk-outline',
  title: 'No shifts yet',
  message: 'A route appears here once this officer starts a shift.',
};

export default function OfficerDetail({ navigation, route: { params } }) {
  const shifts = useShiftsInfiniteQuery({ officer_id: params.officer_id });
  const shiftId = params.shift_id ?? shifts.currentData?.pages[0].items[0]?.id;
  const query = useShiftRouteQuery(shiftId ?? skipToken);
  const route = query.currentData;
  const isOpen = Boolean(route && !route.shift.ended_at);

  const following = useIsFocused() && isOpen;
  const refresh = useEffectEvent(() => query.refetch());
  useEffect(() => {
    if (!following) return undefined;
    const timer = setInterval(() => refresh(), OPEN_SHIFT_REFRESH_MS);
    return () => clearInterval(timer);
  }, [following]);

  if (!route) {
    return (
      <Screen>
        <QueryState query={shiftId ? query : shifts}>{() => <EmptyState {...NO_SHIFTS} />}</QueryState>
      </Screen>
    );
  }

  return (
    <Screen title={route.shift.full_name} layout="fill">
      <ShiftReplay
        key={shiftId}
        route={route}
        picker={
          <ShiftPicker shift={route.shift} query={shifts} onPick={(id) => navigation.setParams({ shift_id: id })} />
        }
        notice={query.error && <LoadError query={query} stale />}
        footer={isOpen ? <EndShiftAction shift={route.shift} /> : null}
      />
    </Screen>
  );
}
