import { Platform } from 'react-native';
import { hasRole } from '../store/session';

const tab = (name, label, icon) => ({ name, label, icon });

const MORE = tab('More', 'More', 'ellipsis-horizontal-circle-outline');

const OFFICER_TABS = [tab('Patrol', 'Patrol', 'search-outline'), tab('MyShift', 'My shift', 'walk-outline'), MORE];

const MANAGER_TABS = [
  tab('LiveMap', 'Map', 'map-outline'),
  tab('Violations', 'Violations', 'receipt-outline'),
  tab('Disputes', 'Disputes', 'chatbubbles-outline'),
  tab('Productivity', 'Figures', 'stats-chart-outline'),
  MORE,
];

const TAB_NAMES = [...MANAGER_TABS, ...OFFICER_TABS].map(({ name }) => name);

export const isTab = (name) => TAB_NAMES.includes(name);

/** In a browser every screen of the menu is a sibling of the tabs, so that Back retraces each step along the rail. */
export const livesInTabs = ({ name, icon }) => isTab(name) || (Platform.OS === 'web' && Boolean(icon));

/** The tab bar's tabs. A manager on patrol gets an officer's, and returns through More. */
export const tabsOf = (user, current) =>
  hasRole(user, 'manager') && MANAGER_TABS.some(({ name }) => name === current) ? MANAGER_TABS : OFFICER_TABS;

/** The screens that a menu lists, in groups, without those named in `except`. */
export function menuGroups(screens, except = [MORE.name]) {
  const offered = screens.filter(({ name }) => !except.includes(name));
  const fromTabs = (tabs) =>
    tabs.flatMap(({ name, icon }) =>
      offered.filter((screen) => screen.name === name).map((screen) => ({ ...screen, icon })),
    );
  const others = offered.filter(({ name, icon }) => icon && !isTab(name));
  return [
    { title: 'Oversee', screens: fromTabs(MANAGER_TABS) },
    { title: 'Manage', screens: others.filter(({ role }) => role !== 'officer') },
    { title: 'On patrol', screens: [...fromTabs(OFFICER_TABS), ...others.filter(({ role }) => role === 'officer')] },
  ].filter((group) => group.screens.length > 0);
}
