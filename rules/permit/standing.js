import { compareText } from '../common/text.js';
import { isOpen } from './states.js';

const newestFirst = (a, b) =>
  Number(isOpen(b.state)) - Number(isOpen(a.state)) ||
  // One that the server has not seen yet has no `created_at`, and gives way to one that it has.
  compareText(b.created_at ?? '', a.created_at ?? '');

/** A visitor's applications with the open one first, and then the newest. */
export const inOrder = (applications) => [...applications].sort(newestFirst);

/** The application that the visitor means to travel on. */
export const standingApplication = (applications) =>
  inOrder(applications).find(({ state }) => state !== 'rejected' && state !== 'withdrawn');
