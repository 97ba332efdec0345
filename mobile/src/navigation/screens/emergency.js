import Emergency from '#screens/guide/emergency';

const page = (name) => ({
  load: () => import('#screens/guide/emergency/Help').then((pages) => ({ default: pages[name] })),
  emergency: true,
});
const parse = { card: Number };

export default [
  { name: 'Emergency', path: 'emergency', title: 'emergency.title', component: Emergency, emergency: true },
  { name: 'Phrases', path: 'emergency/phrases', title: 'phrases.title', ...page('Phrases') },
  { name: 'WhereToGo', path: 'emergency/where-to-go', title: 'care.title', ...page('WhereToGo') },
  { name: 'HelpGuides', path: 'emergency/guides', title: 'guides.title', ...page('HelpGuides') },
  { name: 'HelpGuide', path: 'emergency/guides/:id', title: 'guides.title', ...page('HelpGuide') },
  // `card` is a position in the list: an address reaches the server, so it holds nothing of the card.
  { name: 'MedicalCard', path: 'emergency/medical-card', parse, title: 'medical.title', ...page('MedicalCards') },
  {
    name: 'MedicalCardForm',
    path: 'emergency/medical-card/edit',
    parse,
    title: 'medical.one',
    ...page('MedicalCardForm'),
  },
  { name: 'ReceiveCard', path: 'emergency/medical-card/receive', title: 'medical.receive', ...page('ReceiveCard') },
  {
    name: 'Map',
    path: 'map',
    parse: { lat: Number, lng: Number },
    title: 'map.title',
    load: () => import('#screens/guide/map'),
  },
];
