import { useCallback, useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CrashBoundary from '../components/CrashBoundary';
import Screen from '../components/Screen';
import TrackingStatus from '../components/shift/TrackingStatus';
import { useIsWide } from '../hooks/useIsWide';
import { ScreenContext } from '../hooks/useScreenInsets';
import { sizes, space } from '../theme';
import Backstage from './Backstage';
import { isTab } from './menu';
import { tabBarBottom } from './TabBar';

/** Wraps each routed screen: tells it where it stands, and covers for it if it crashes. */
export default function ScreenFrame({ screen, children }) {
  const safeArea = useSafeAreaInsets();
  const isWide = useIsWide();
  const [measured, setMeasured] = useState({});
  const measure = useCallback(
    // A hidden screen measures nothing, and must not jump when it is shown again.
    (edge, height) => setMeasured((last) => (edge === 'top' && !height ? last : { ...last, [edge]: height })),
    [],
  );

  const aboveTabBar = isTab(screen.name) && !isWide;
  const floor = aboveTabBar ? tabBarBottom(safeArea) + sizes.tabBar + space.sm : safeArea.bottom;
  const top = isWide && screen.drawer ? 0 : (measured.top ?? sizes.header + (isWide ? 0 : safeArea.top));
  const bottom = measured.bottom ?? floor;
  const context = useMemo(
    () => ({ screen, isTab: isTab(screen.name), floor, insets: { top, bottom }, Notice: TrackingStatus, measure }),
    [screen, floor, top, bottom, measure],
  );

  return (
    <ScreenContext value={context}>
      <Backstage screen={screen}>
        <CrashBoundary frame={Screen}>{children}</CrashBoundary>
      </Backstage>
    </ScreenContext>
  );
}
