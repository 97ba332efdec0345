import Home from '#screens/guide/home';

export default [
  { name: 'Home', path: '', title: 'tabs.Home', component: Home, tab: 'home', options: { headerShown: false } },
  {
    name: 'Unsent',
    path: 'unsent',
    title: 'sync.title',
    load: () => import('#screens/visitor/unsent'),
    signedIn: true,
  },
];
