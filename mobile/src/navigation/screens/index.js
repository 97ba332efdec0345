import connect from './connect';
import core from './core';
import embassy from './embassy';
import emergency from './emergency';
import permit from './permit';
import places from './places';
import plan from './plan';
import profile from './profile';
import spending from './spending';
import transit from './transit';
import updates from './updates';

/**
 * Every screen that a visitor can reach. Each is declared as:
 *
 *   name, path   its route name and web address; `parse` turns the address's parameters into values
 *   title        a string key
 *   load         () => import(its folder); or `component`, for one that must never wait
 *   signedIn     true where a guest is asked to sign in first
 *   tab          an icon, for a screen that is one of the bottom tabs
 *   options      for React Navigation
 */
export const SCREENS = [
  core,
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
].flat();
