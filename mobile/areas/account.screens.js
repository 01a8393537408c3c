import More from '../screens/account/More';

export default {
  screens: [{ name: 'More', path: 'more', title: 'Account', component: More }],
};
