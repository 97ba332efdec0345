export default [
  { name: 'Embassy', path: 'embassy', title: 'embassy.title', load: () => import('#screens/guide/embassy') },
];
