import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { createReplayClock } from './replayClock';

/** The replay clock of a shift. It pauses when its screen is covered or left. */
export function useReplayClock(from, to) {
  const [clock] = useState(() => createReplayClock(from, to));
  useEffect(() => clock.endAt(to), [clock, to]);
  useFocusEffect(useCallback(() => clock.pause, [clock]));
  return clock;
}

const never = () => () => {};

/** What `select` makes of a clock's state. The caller is redrawn only when that changes. With no clock it is null. */
export const useClock = (clock, select) =>
  useSyncExternalStore(clock?.listen ?? never, () => (clock ? select(clock.read()) : null));
