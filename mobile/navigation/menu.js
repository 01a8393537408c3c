const tab = (name, label, icon) => ({ name, label, icon });

const MORE = tab('More', 'More', 'ellipsis-horizontal-circle-outline');

export const OFFICER_TABS = [
  tab('Patrol', 'Patrol', 'search-outline'),
  tab('MyShift', 'My shift', 'walk-outline'),
  MORE,
];

export const MANAGER_TABS = [
  tab('LiveMap', 'Map', 'map-outline'),
  tab('Violations', 'Violations', 'receipt-outline'),
  tab('Disputes', 'Disputes', 'chatbubbles-outline'),
  tab('Productivity', 'Figures', 'stats-chart-outline'),
  MORE,
];

const TAB_NAMES = [...MANAGER_TABS, ...OFFICER_TABS].map(({ name }) => name);

export const isTab = (name) => TAB_NAMES.includes(name);

const isIn = (tabs) => (screen) => screen.name !== MORE.name && tabs.some(({ name }) => name === screen.name);

/** The screens that a menu lists, in groups. A tab's own icon stands in where its screen names none. */
export function menuGroups(screens) {
  const fromTabs = (tabs) =>
    tabs.flatMap(({ name, icon }) => screens.filter(isIn([{ name }])).map((screen) => ({ icon, ...screen })));
  const others = screens.filter(({ name, icon }) => icon && !isTab(name));
  return [
    { title: 'Oversee', screens: fromTabs(MANAGER_TABS) },
    { title: 'Manage', screens: others.filter(({ role }) => role !== 'officer') },
    { title: 'On foot', screens: [...fromTabs(OFFICER_TABS), ...others.filter(({ role }) => role === 'officer')] },
  ].filter((group) => group.screens.length > 0);
}
