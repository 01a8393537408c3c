import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { Platform } from 'react-native';
import { livesInTabs } from './menu';

const BASE = process.env.EXPO_BASE_URL ?? '';

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path, parse }) => [name, { path, parse }]));

function linkingWith(config) {
  return {
    enabled: Platform.OS === 'web',
    prefixes: [],
    config,
    getStateFromPath: (path, options) => getStateFromPath(path.slice(BASE.length) || '/', options),
    getPathFromState: (state, options) => `${BASE}${getPathFromState(state, options)}`,
  };
}

/** The tabs always lie at the bottom of the stack, so Back has somewhere to go from any address. */
export const signedInLinking = (screens) =>
  linkingWith({
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: pathsOf(screens.filter(livesInTabs)) },
      ...pathsOf(screens.filter((screen) => !livesInTabs(screen))),
    },
  });
