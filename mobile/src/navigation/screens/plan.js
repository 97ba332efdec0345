export default [
  {
    name: 'Plan',
    path: 'plan',
    title: 'tabs.Plan',
    load: () => import('#screens/visitor/plan'),
    signedIn: true,
    tab: 'calendar-month',
  },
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
];
