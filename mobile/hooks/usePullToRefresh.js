import { Platform, RefreshControl } from 'react-native';
import { colors } from '../theme';
import { useAction } from './useAction';
import { useScreenInsets } from './useScreenInsets';

/** The `refreshControl` of a scrolling page, which spins only for a refresh that the user pulled for. */
export function usePullToRefresh(onRefresh) {
  const { top } = useScreenInsets();
  const { run, busy } = useAction(() => onRefresh());
  if (!onRefresh || Platform.OS === 'web') return undefined;
  return <RefreshControl refreshing={busy} onRefresh={run} tintColor={colors.brand} progressViewOffset={top} />;
}
