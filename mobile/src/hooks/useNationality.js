import { STATELESS } from '@visitor-companion/rules/common/countries.js';
import { useApplications } from './useApplications';
import { useGuestVisit } from './useGuestVisit';
import { useSession } from './useSession';

/** The visitor's country, from their profile, their permit or this device. Undefined for a stateless person. */
export function useNationality() {
  const { user } = useSession();
  const { current } = useApplications();
  const visit = useGuestVisit();
  const code = user?.nationality ?? current?.nationality ?? visit.nationality;
  return code && code !== STATELESS ? code : undefined;
}
