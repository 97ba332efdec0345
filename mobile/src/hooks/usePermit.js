import { qatarDate } from '@visitor-companion/rules/common/dates.js';
import { standingApplication } from '@visitor-companion/rules/permit/standing.js';
import { useNow } from './useNow';
import { useRecords } from './useRecords';

/** `{permit, loading}`: the open application, or else the newest valid permit. A draft's answers may be missing. */
export function usePermit() {
  const { items, loading } = useRecords('permits');
  return { permit: standingApplication(items, qatarDate(useNow())), loading };
}
