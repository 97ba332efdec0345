import { compareText } from '../common/text.js';
import { isOpen } from './states.js';
import { travellersWith } from './travellers.js';

const newestFirst = (a, b) =>
  Number(isOpen(b.state)) - Number(isOpen(a.state)) ||
  // One that the server has not seen yet has no `created_at`, and gives way to one that it has.
  compareText(b.created_at ?? '', a.created_at ?? '');

/** An application's state, or 'past' for a permit whose journey is over. */
export const stageOf = ({ state, departure_date: departure }, today) =>
  state === 'approved' && departure < today ? 'past' : state;

/** A visitor's applications with the open one first, and then the newest. A withdrawn one gives way to a valid permit. */
export function inOrder(applications, today) {
  const sorted = [...applications].sort(newestFirst);
  const valid = sorted[0]?.state === 'withdrawn' && sorted.find((each) => stageOf(each, today) === 'approved');
  return valid ? [valid, ...sorted.filter((each) => each !== valid)] : sorted;
}

/** The application that the visitor means to travel on. */
export const standingApplication = (applications, today) =>
  inOrder(applications, today).find((each) => isOpen(each.state) || stageOf(each, today) === 'approved');

/** The travellers whom the newest decision refused. An application withdrawn since then does not hide it. */
export function lastRefused(applications) {
  const decided = [...applications].sort(newestFirst).find(({ state }) => ['approved', 'rejected'].includes(state));
  return decided ? travellersWith(decided, 'rejected') : [];
}
