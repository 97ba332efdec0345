// The pages behind Profile are small, so they arrive in its download.
const page = (name) => () => import('#screens/visitor/profile').then((pages) => ({ default: pages[name] }));

export default [
  { name: 'Profile', path: 'profile', title: 'profile.title', load: page('default'), tab: 'account' },
  { name: 'ProfileDetails', path: 'profile/details', title: 'profile.details', load: page('Details'), signedIn: true },
  { name: 'Password', path: 'profile/password', title: 'auth.password', load: page('Password'), signedIn: true },
  { name: 'Devices', path: 'profile/devices', title: 'devices.title', load: page('Devices'), signedIn: true },
  {
    name: 'SecondFactor',
    path: 'profile/authenticator',
    title: 'factor.title',
    load: page('SecondFactor'),
    signedIn: true,
  },
  { name: 'Privacy', path: 'privacy', title: 'privacy.title', load: page('Privacy') },
  { name: 'Credits', path: 'credits', title: 'credits.title', load: page('Credits') },
  { name: 'DeleteAccount', path: 'delete-account', title: 'deletion.title', load: page('DeleteAccount') },
];
