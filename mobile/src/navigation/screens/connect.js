const isTrue = (text) => text === 'true';
const NEED = {
  days: Number,
  gb: Number,
  arrived: isTrue,
  steady: isTrue,
  owned: (text) => text.split(',').filter(Boolean),
};

export default [
  { name: 'Connect', path: 'connect', title: 'sections.connect', load: () => import('#screens/guide/connect') },
  {
    name: 'SimOffers',
    path: 'connect/offers',
    parse: NEED,
    title: 'connect.offers.title',
    load: () => import('#screens/guide/connect/offers'),
  },
  {
    name: 'SimOffer',
    path: 'connect/offers/:id',
    parse: NEED,
    title: 'connect.offer.title',
    load: () => import('#screens/guide/connect/offer'),
  },
  {
    name: 'SimCompare',
    path: 'connect/compare',
    parse: NEED,
    title: 'connect.compare.title',
    load: () => import('#screens/guide/connect/compare'),
  },
  {
    name: 'ShareMoment',
    path: 'connect/share',
    title: 'connect.moment.title',
    load: () => import('#screens/guide/connect/moment'),
  },
];
