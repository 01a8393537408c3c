import LiveCount from '../components/live/LiveCount';

const forManagers = (name, path, title, load) => ({ name, path, title, role: 'manager', load });

export default {
  screens: [
    forManagers('LiveMap', 'map', 'Live map', () => import('../screens/manager/LiveMap')),
    forManagers(
      'OfficerDetail',
      'officers/:officer_id',
      'Route replay',
      () => import('../screens/manager/OfficerDetail'),
    ),
    forManagers('Productivity', 'productivity', 'Productivity', () => import('../screens/manager/Productivity')),
    forManagers(
      'ProductivityShifts',
      'productivity/shifts',
      'Shifts',
      () => import('../screens/manager/ProductivityShifts'),
    ),
  ],
  HeaderStatus: LiveCount,
};
