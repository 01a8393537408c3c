import Patrol from '../screens/officer/Patrol';
import PlateResult from '../screens/officer/PlateResult';

export default {
  screens: [
    { name: 'Patrol', path: 'patrol', title: 'Patrol', role: 'officer', icon: 'search-outline', component: Patrol },
    {
      name: 'PlateResult',
      path: 'plate/:state/:plate',
      title: 'Plate result',
      role: 'officer',
      component: PlateResult,
    },
  ],
};
