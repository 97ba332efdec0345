import auth from './auth';
import common from './common';
import connect from './connect';
import embassy from './embassy';
import emergency from './emergency';
import home from './home';
import permit from './permit';
import places from './places';
import plan from './plan';
import profile from './profile';
import spending from './spending';
import transit from './transit';
import updates from './updates';

export const VISITOR_STRINGS = [
  common,
  auth,
  home,
  connect,
  embassy,
  emergency,
  permit,
  places,
  plan,
  profile,
  spending,
  transit,
  updates,
];
