import auth from './auth.js';
import bookings from './bookings.js';
import common from './common.js';
import connect from './connect.js';
import days from './days.js';
import directions from './directions.js';
import embassy from './embassy.js';
import emergency from './emergency.js';
import entry from './entry.js';
import family from './family.js';
import help from './help.js';
import home from './home.js';
import medical from './medical.js';
import passport from './passport.js';
import permit from './permit.js';
import places from './places.js';
import plan from './plan.js';
import planner from './planner.js';
import profile from './profile.js';
import retention from './retention.js';
import security from './security.js';
import sim from './sim.js';
import simSetUp from './simSetUp.js';
import spending from './spending.js';
import streets from './streets.js';
import today from './today.js';
import together from './together.js';
import transit from './transit.js';
import unsent from './unsent.js';
import updates from './updates.js';

export const VISITOR_STRINGS = [
  common,
  auth,
  family,
  help,
  home,
  medical,
  bookings,
  connect,
  days,
  directions,
  embassy,
  emergency,
  entry,
  passport,
  permit,
  places,
  plan,
  planner,
  profile,
  retention,
  security,
  sim,
  simSetUp,
  spending,
  streets,
  today,
  together,
  transit,
  unsent,
  updates,
];
