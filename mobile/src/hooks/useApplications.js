import { qatarDate } from '@visitor-companion/rules/common/dates.js';
import { inOrder, stageOf } from '@visitor-companion/rules/permit/standing.js';
import { useNow } from './useNow';
import { useRecords } from './useRecords';

/** An application's state as its owner is told it: 'past' once an approved journey is over. */
export function useStage(application) {
  const today = qatarDate(useNow());
  return application && stageOf(application, today);
}

/**
 * The visitor's applications: `current`, which leads (see `inOrder`), and the `earlier` ones.
 * `rival` is a draft of this device that the server turned down because another device had started one.
 */
export function useApplications() {
  const { items, loading, failed } = useRecords('permits');
  const rival = items.find(({ refused }) => refused?.code === 'open_application_exists');
  const [current, ...earlier] = inOrder(
    items.filter((application) => application !== rival),
    qatarDate(useNow()),
  );
  return { current, earlier, rival, loading, failed };
}
