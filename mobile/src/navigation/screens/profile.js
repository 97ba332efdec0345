export default [
  {
    name: 'Profile',
    path: 'profile',
    title: 'tabs.Profile',
    load: () => import('../../screens/visitor/profile'),
    tab: 'account',
  },
];
