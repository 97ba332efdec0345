import Emergency from '../../screens/guide/emergency';

export default [
  { name: 'Emergency', path: 'emergency', title: 'emergency.title', component: Emergency },
  {
    name: 'Map',
    path: 'map',
    parse: { lat: Number, lng: Number },
    title: 'map.title',
    load: () => import('../../screens/guide/map'),
  },
];
