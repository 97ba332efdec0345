import { followStoredSession, STORED_USER } from '#services/session';

/** Tabs share one session. One that missed a sign-out would go on showing that person's passport details. */
export function followOtherTabs() {
  // The key is null where the whole storage was cleared.
  const follow = ({ key }) => [STORED_USER, null].includes(key) && followStoredSession();
  window.addEventListener('storage', follow);
  // Another tab may have signed in or out while this one was starting.
  followStoredSession();
  return () => window.removeEventListener('storage', follow);
}
