const booking = (name, path, title) => ({
  name,
  path: `plan/${path}`,
  title: `bookings.${title}`,
  load: () => import('#screens/visitor/plan/bookings').then((screens) => ({ default: screens[name] })),
  signedIn: true,
});

const together = (name, path, title) => ({
  name,
  path: `plan/${path}`,
  title,
  load: () => import('#screens/visitor/plan/together').then((screens) => ({ default: screens[name] })),
  signedIn: true,
});

export default [
  {
    name: 'Plan',
    path: 'plan',
    title: 'tabs.Plan',
    load: () => import('#screens/visitor/plan'),
    signedIn: true,
    forGuests: { screen: 'PlanForMe', label: 'planner.tryIt' },
    tab: 'calendar-month',
  },
  { name: 'PlanForMe', path: 'plan/make', title: 'planner.title', load: () => import('#screens/guide/planForMe') },
  {
    name: 'TripForm',
    path: 'plan/trip',
    title: 'plan.trip.title',
    load: () => import('#screens/visitor/tripForm'),
    signedIn: true,
  },
  {
    name: 'PlanItemForm',
    path: 'plan/stop',
    title: 'plan.form.title',
    load: () => import('#screens/visitor/planItemForm'),
    signedIn: true,
  },
  together('Together', 'together', 'together.title'),
  together('JoinTrip', 'join', 'together.join.title'),
  booking('Bookings', 'bookings', 'title'),
  booking('FlightForm', 'flight', 'flight.untitled'),
  booking('StayForm', 'stay', 'stay.title'),
  booking('BookingImport', 'read-booking', 'import.title'),
  booking('Stopover', 'stopover', 'stopover.title'),
];
