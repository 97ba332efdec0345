/** A kind of content has a list, which takes `filter`, and a form, which takes the `id` to change or to `copy`. */
const content = (path, name, menu) => [
  {
    name,
    path,
    title: `editor.lists.${path}`,
    menu,
    page: 'ContentList',
    props: { collection: path, form: `${name}Form` },
  },
  {
    name: `${name}Form`,
    path: `${path}/form`,
    title: `editor.records.${path}`,
    parent: name,
    page: 'ContentForm',
    props: { collection: path, list: name },
  },
];

/**
 * The console's pages, in the order of its menu. Each is declared as:
 *
 *   name, path   its route name, and its web address after `editor/`; `parse` turns parameters into values
 *   title        a string key
 *   menu         an icon, for a page that the sidebar and the phone's menu list
 *   parent       for any other page, the name of the one that its back arrow leads to
 *   page, props  the component of `screens/editor/index.js` that draws it, and what that is given
 *
 * Every visitor downloads this list, for its addresses, so it names the components and imports none.
 */
export default [
  {
    name: 'EditorOverview',
    path: '',
    title: 'editor.overview.title',
    menu: 'view-dashboard-outline',
    page: 'Overview',
  },
  { name: 'EditorPermits', path: 'permits', title: 'queue.title', menu: 'passport', page: 'Queue' },
  {
    name: 'EditorPermit',
    path: 'permits/application',
    title: 'permit.application',
    parent: 'EditorPermits',
    page: 'Application',
  },
  { name: 'EditorLooks', path: 'looks', title: 'looks.title', menu: 'eye-outline', page: 'Looks' },
  {
    name: 'EditorPermitBatch',
    path: 'permits/batch',
    title: 'desk.batch.title',
    parent: 'EditorPermits',
    page: 'PermitBatch',
  },
  ...content('sim-offers', 'EditorSimOffers', 'sim-outline'),
  ...content('places', 'EditorPlaces', 'map-marker-outline'),
  ...content('updates', 'EditorUpdates', 'bullhorn-outline'),
  ...content('embassies', 'EditorEmbassies', 'flag-outline'),
  ...content('entry-rules', 'EditorEntryRules', 'earth'),
  ...content('rides', 'EditorRides', 'taxi'),
  ...content('emergency', 'EditorEmergency', 'ambulance'),
  ...content('help-guides', 'EditorHelpGuides', 'lifebuoy'),
  ...content('holidays', 'EditorHolidays', 'calendar-star'),
  ...content('notes', 'EditorNotes', 'note-text-outline'),
  { name: 'EditorTransit', path: 'transit', title: 'feeds.title', menu: 'subway-variant', page: 'Feeds' },
  {
    name: 'EditorTransitImport',
    path: 'transit/import',
    title: 'feeds.import',
    parent: 'EditorTransit',
    page: 'FeedImport',
  },
  { name: 'EditorMap', path: 'map', title: 'streetMap.title', menu: 'map-outline', page: 'StreetMap' },
  { name: 'EditorImports', path: 'import', title: 'imports.title', menu: 'swap-vertical', page: 'Imports' },
];
