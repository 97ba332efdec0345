import { standingApplication } from '@visitor-companion/rules/permit/standing.js';
import { useRecords } from './useRecords';

/** `{permit, loading}`: the open application, or else the newest approved one. A draft's answers may be missing. */
export function usePermit() {
  const { items, loading } = useRecords('permits');
  return { permit: standingApplication(items), loading };
}
