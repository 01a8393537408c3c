import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

/** A screen stays mounted while another covers it, so its query is renewed when the user comes back. */
export function useRefetchOnReturn(query) {
  const navigation = useContext(NavigationContext);
  const renew = useEffectEvent(() => query && !query.isUninitialized && !query.isFetching && query.refetch?.());
  useEffect(() => navigation?.addListener('focus', () => renew()), [navigation]);
}
