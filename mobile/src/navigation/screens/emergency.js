import Emergency from '#screens/guide/emergency';

export default [
  { name: 'Emergency', path: 'emergency', title: 'emergency.title', component: Emergency },
  {
    name: 'Phrases',
    path: 'emergency/phrases',
    title: 'phrases.title',
    load: () => import('#screens/guide/phrases'),
  },
  {
    name: 'MedicalCard',
    path: 'emergency/medical-card',
    title: 'medical.title',
    load: () => import('#screens/guide/medicalCard'),
  },
  {
    name: 'MedicalCardForm',
    path: 'emergency/medical-card/edit',
    title: 'medical.title',
    load: () => import('#screens/guide/medicalCardForm'),
  },
  {
    name: 'Map',
    path: 'map',
    parse: { lat: Number, lng: Number },
    title: 'map.title',
    load: () => import('#screens/guide/map'),
  },
];
