export default [
  { name: 'Updates', path: 'updates', title: 'updates.title', load: () => import('#screens/guide/updates') },
  { name: 'Update', path: 'updates/:id', title: 'updates.one', load: () => import('#screens/guide/update') },
];
