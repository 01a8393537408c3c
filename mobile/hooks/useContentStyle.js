import { useContext } from 'react';
import { sizes, space } from '../theme';
import { ScreenContext } from './useScreenInsets';

/** The style of a scrolling page: a centred column that can scroll clear of the floating bars. */
export function useContentStyle(wide) {
  const { insets } = useContext(ScreenContext);
  return {
    flexGrow: 1,
    width: '100%',
    maxWidth: wide ? sizes.page : sizes.column,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
    paddingTop: insets.top + space.lg,
    paddingBottom: insets.bottom + space.gutter,
  };
}
