import Emergency from '#screens/guide/emergency';

export default [
  { name: 'Emergency', path: 'emergency', title: 'emergency.title', component: Emergency, emergency: true },
  {
    name: 'Phrases',
    path: 'emergency/phrases',
    title: 'phrases.title',
    load: () => import('#screens/guide/phrases'),
    emergency: true,
  },
  {
    name: 'MedicalCard',
    path: 'emergency/medical-card',
    title: 'medical.title',
    load: () => import('#screens/guide/medicalCard'),
    emergency: true,
  },
  {
    name: 'MedicalCardForm',
    path: 'emergency/medical-card/edit',
    title: 'medical.title',
    load: () => import('#screens/guide/medicalCardForm'),
    emergency: true,
  },
  {
    name: 'Map',
    path: 'map',
    parse: { lat: Number, lng: Number },
    title: 'map.title',
    load: () => import('#screens/guide/map'),
  },
];
