/** The list takes `state` and `order`. What is searched for never becomes a parameter, since those are in the address. */
export default [
  { name: 'EditorPermits', path: 'permits', title: 'queue.title', menu: 'passport' },
  { name: 'EditorPermit', path: 'permits/application', title: 'permit.application', parent: 'EditorPermits' },
];
