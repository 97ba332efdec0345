import { inOrder } from '@visitor-companion/rules/permit/standing.js';
import { useRecords } from './useRecords';

/**
 * The visitor's applications: `current`, which is the open or else the newest one, and the `earlier` ones.
 * `rival` is a draft of this device that the server turned down because another device had started one.
 */
export function useApplications() {
  const { items, loading } = useRecords('permits');
  const rival = items.find(({ refused }) => refused?.code === 'open_application_exists');
  const [current, ...earlier] = inOrder(items.filter((application) => application !== rival));
  return { current, earlier, rival, loading };
}
