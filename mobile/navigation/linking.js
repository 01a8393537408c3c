import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { Platform } from 'react-native';
import { livesInTabs } from './menu';

const BASE = process.env.EXPO_BASE_URL ?? '';

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path, parse }) => [name, { path, parse }]));

/** Puts the tab that a screen belongs to under it, where the user may open that tab. */
function withTabUnder(state, screens) {
  const over = screens.find(({ name }) => name === state?.routes.at(-1).name)?.over;
  if (!screens.some(({ name }) => name === over)) return state;
  return { ...state, routes: [{ name: 'Tabs', state: { routes: [{ name: over }] } }, ...state.routes.slice(1)] };
}

/** The tabs always lie at the bottom of the stack, so Back has somewhere to go from any address. */
export const signedInLinking = (screens) => ({
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: pathsOf(screens.filter(livesInTabs)) },
      ...pathsOf(screens.filter((screen) => !livesInTabs(screen))),
    },
  },
  getStateFromPath: (path, options) => withTabUnder(getStateFromPath(path.slice(BASE.length) || '/', options), screens),
  getPathFromState: (state, options) => `${BASE}${getPathFromState(state, options)}`,
});
