const isTrue = (text) => text === 'true';
const NEED = {
  days: Number,
  gb: Number,
  local_minutes: Number,
  international_minutes: Number,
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
    name: 'SimSetUp',
    path: 'connect/set-up',
    title: 'sim.setUp.title',
    load: () => import('#screens/guide/connect/setUp'),
  },
  {
    name: 'SimCodes',
    path: 'connect/codes',
    title: 'sim.codes.title',
    load: () => import('#screens/guide/connect/codes'),
  },
  {
    name: 'SimPack',
    path: 'connect/pack',
    title: 'sim.pack.title',
    load: () => import('#screens/guide/connect/pack'),
  },
  {
    name: 'ShareMoment',
    path: 'connect/share',
    title: 'connect.moment.title',
    load: () => import('#screens/guide/connect/moment'),
  },
];
