const SECTIONS = [
  ['sim-offers', 'EditorSimOffers', 'sim-outline'],
  ['places', 'EditorPlaces', 'map-marker-outline'],
  ['updates', 'EditorUpdates', 'bullhorn-outline'],
  ['embassies', 'EditorEmbassies', 'flag-outline'],
  ['rides', 'EditorRides', 'taxi'],
  ['emergency', 'EditorEmergency', 'ambulance'],
  ['notes', 'EditorNotes', 'note-text-outline'],
];

/** For each section a list, which takes `filter`, and a form, which takes the `id` to change or to `copy`. */
export default SECTIONS.flatMap(([section, name, menu]) => [
  { name, section, path: section, title: `editor.lists.${section}`, menu },
  { name: `${name}Form`, section, path: `${section}/form`, title: `editor.records.${section}`, parent: name },
]);
