export default [
  { name: 'Transit', path: 'transit', title: 'sections.transit', load: () => import('#screens/guide/transit') },
  { name: 'Station', path: 'station/:id', title: 'transit.station', load: () => import('#screens/guide/station') },
  {
    name: 'Route',
    path: 'route',
    parse: { lat: parseFloat, lng: parseFloat, fromLat: parseFloat, fromLng: parseFloat },
    title: 'transit.planRoute',
    load: () => import('#screens/guide/route'),
  },
];
