export const PUBLIC_SECTIONS = [
  'places',
  'emergency',
  'rides',
  'sim-offers',
  'updates',
  'embassies',
  'notes',
  'transit',
];

/** A visitor's own sections with the path that each is written to, parents before their children. */
export const OWN_PATHS = {
  permits: '/permit/drafts',
  trips: '/trips',
  'plan-items': '/plan-items',
  expenses: '/expenses',
};

export const OWN_SECTIONS = Object.keys(OWN_PATHS);
