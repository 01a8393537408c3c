export default {
  screens: [
    {
      name: 'Disputes',
      path: 'disputes',
      title: 'Disputes',
      role: 'manager',
      load: () => import('../screens/manager/Disputes'),
    },
    {
      name: 'DisputeReview',
      path: 'disputes/:id',
      title: 'Dispute',
      role: 'manager',
      load: () => import('../screens/manager/DisputeReview'),
    },
    {
      name: 'Mail',
      path: 'mail',
      title: 'Mail',
      role: 'manager',
      icon: 'mail-outline',
      load: () => import('../screens/manager/Mail'),
    },
  ],
};
