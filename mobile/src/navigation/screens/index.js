import Home from '#screens/guide/home';
import connect from './connect';
import emergency from './emergency';
import permit from './permit';
import places from './places';
import plan from './plan';
import profile from './profile';
import spending from './spending';
import transit from './transit';

/**
 * Every screen that a visitor can reach. Each is declared as:
 *
 *   name, path   its route name and web address; `parse` turns the address's parameters into values
 *   title        a string key
 *   load         () => import(its folder); or `component`, for one that must never wait
 *   signedIn     true where a guest is asked to sign in first
 *   forGuests    `{screen, label}`: what a guest who is asked so can try instead
 *   emergency    true for a screen that nothing may cover, and that no banner may push down
 *   tab          an icon, for a screen that is one of the bottom tabs
 *   options      for React Navigation
 */
export const SCREENS = [
  { name: 'Home', path: '', title: 'tabs.Home', component: Home, tab: 'home', options: { headerShown: false } },
  {
    name: 'Unsent',
    path: 'unsent',
    title: 'sync.title',
    load: () => import('#screens/visitor/unsent'),
    signedIn: true,
  },
  { name: 'Embassy', path: 'embassy', title: 'embassy.title', load: () => import('#screens/guide/embassy') },
  { name: 'Updates', path: 'updates', title: 'updates.title', load: () => import('#screens/guide/updates') },
  { name: 'Update', path: 'updates/:id', title: 'updates.one', load: () => import('#screens/guide/update') },
  connect,
  emergency,
  permit,
  places,
  plan,
  profile,
  spending,
  transit,
].flat();
