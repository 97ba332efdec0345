import { documentsByPath } from '@visitor-companion/rules/permit/travellers.js';
import { useRecords } from './useRecords';

/** The documents of one of the visitor's applications, by path. */
export function useDocuments(application) {
  const { items } = useRecords('permit-documents');
  return application ? documentsByPath(application, items) : {};
}
