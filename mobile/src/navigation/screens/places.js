export default [
  { name: 'Places', path: 'places/:section', title: 'places.title', load: () => import('#screens/guide/places') },
  { name: 'Search', path: 'search', title: 'common.search', load: () => import('#screens/guide/search') },
  { name: 'Place', path: 'place/:id', title: 'places.place', load: () => import('#screens/guide/place') },
  {
    name: 'Ride',
    path: 'ride',
    parse: { lat: parseFloat, lng: parseFloat, fromLat: parseFloat, fromLng: parseFloat },
    title: 'sections.ride',
    load: () => import('#screens/guide/ride'),
  },
  // It has no address, so that a link from outside cannot show a stranger's page inside the app.
  { name: 'WebPage', title: 'places.website', load: () => import('#screens/guide/webPage') },
];
