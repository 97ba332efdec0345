import { STATELESS } from '@visitor-companion/rules/common/countries.js';
import { useApplications } from './useApplications';
import { useSession } from './useSession';

/** The visitor's country, from their profile or else their permit. Undefined for a guest or a stateless person. */
export function useNationality() {
  const { user } = useSession();
  const { current } = useApplications();
  const code = user?.nationality ?? current?.nationality;
  return code && code !== STATELESS ? code : undefined;
}
