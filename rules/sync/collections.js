// A collection is a list that phones copy, from `GET /sync/<its name>`. A visitor's own are in records.js.
export const PUBLIC_COLLECTIONS = [
  'places',
  'emergency',
  'rides',
  'sim-offers',
  'updates',
  'embassies',
  'notes',
  'entry-rules',
  'holidays',
  'help-guides',
  'transit',
];

/** Items in a page, where it is not `usual`. Each of transit's is a whole part of a timetable. */
export const PAGE_SIZES = { usual: 5000, transit: 50 };

/** The oldest app whose writes the server understands. An older one is told to update, and keeps its queue. */
export const OLDEST_APP = '1.0.0';

/** For how long the app sends a queued change by itself. After that the server may have forgotten its key. */
export const RESEND_DAYS = 365;
