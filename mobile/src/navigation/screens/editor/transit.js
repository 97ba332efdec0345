export default [
  { name: 'EditorTransit', path: 'transit', title: 'feeds.title', menu: 'subway-variant' },
  { name: 'EditorTransitImport', path: 'transit/import', title: 'feeds.import', parent: 'EditorTransit' },
];
